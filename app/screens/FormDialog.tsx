import type { ReactNode } from 'react';
import { ActionDialog } from '../components/ActionDialog';
import type { Progress } from '../hooks/useAction';
import { t } from '../i18n';
import { useOnline } from '../stores/connection';

interface Props {
  title: string;
  yes?: string;
  form: { isDirty: boolean; progress: Progress; submit(): void };
  checking?: boolean;
  onClose(): void;
  children: ReactNode;
}

export const FormDialog = ({ form, yes = t('common.save'), ...dialog }: Props) => (
  <ActionDialog
    yes={yes}
    onYes={form.submit}
    holdOpen={form.isDirty}
    progress={form.progress}
    disabled={!useOnline()}
    {...dialog}
  />
);
