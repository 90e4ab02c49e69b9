import type { Reservation } from '@wedding/contract';
import { guestName } from '../../components/dining/RequestCard';
import { toast } from '../../device/toast';
import { useCommand } from '../../hooks/useCommand';
import { t } from '../../i18n';
import { outcomeOf } from '../../i18n/reservationWords';

export interface DecisionProps {
  /** As it stood when the manager tapped. The command names this state, so a late decision loses. */
  request: Reservation;
  onClose(): void;
}

/** Reports what the server holds, which after a lost answer may already differ from what was sent. */
export const useDecision = ({ request, onClose }: DecisionProps) =>
  useCommand(request, (result) => {
    toast(t('dashboard.result', { name: guestName(request), outcome: outcomeOf(result) }));
    onClose();
  });
