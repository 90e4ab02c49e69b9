import type { Progress } from '../../hooks/useAction';
import { AppButton } from '../AppButton';
import { Problem } from '../Problem';

interface Props {
  label: string;
  progress: Progress;
  onPress(): void;
  disabled?: boolean;
}

export const SubmitButton = ({ progress, ...button }: Props) => (
  <>
    <Problem error={progress.error} onRetry={button.onPress} />
    <AppButton busy={progress.busy} {...button} />
  </>
);
