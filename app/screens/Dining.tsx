import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Segments } from '../components/Segments';
import { t } from '../i18n';
import { clearNews, useNews } from '../stores/notices';
import { refreshWatched } from '../stores/reads';
import { useWedding } from '../stores/weddings';
import { Dashboard } from './dining/Dashboard';
import { OwnReservations } from './dining/OwnReservations';

const pollMs = 5000;
const views = ['requests', 'tables', 'own'] as const;

export function Dining() {
  const { id, role } = useWedding();
  const [view, setView] = useState<(typeof views)[number]>('requests');
  const focused = useIsFocused();
  const hasNews = useNews((news) => news[id]);

  useEffect(() => {
    if (focused && hasNews) clearNews(id);
  }, [focused, hasNews, id]);

  // The live connection is quicker; the poll covers networks that block it.
  useEffect(() => {
    if (!focused) return;
    const poll = setInterval(() => refreshWatched('reservations'), pollMs);
    return () => clearInterval(poll);
  }, [focused]);

  if (role !== 'manager') return <OwnReservations />;
  return (
    <>
      <Segments<(typeof views)[number]>
        options={views.map((value) => ({ value, label: t(`dining.views.${value}`) }))}
        value={view}
        onChange={setView}
      />
      {view === 'own' ? <OwnReservations /> : <Dashboard view={view} />}
    </>
  );
}
