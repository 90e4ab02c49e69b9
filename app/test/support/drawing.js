export default 'Drawing';
