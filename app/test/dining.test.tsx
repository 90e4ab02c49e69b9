import { act, fireEvent, screen } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import * as Notifications from 'expo-notifications';
import * as dining from '../api/dining';
import * as events from '../api/events';
import { Refused, Unanswered } from '../api/failure';
import { LocalNotifier } from '../device/notifier';
import { Dining } from '../screens/Dining';
import { useConnection } from '../stores/connection';
import { openInbox } from '../stores/notices';
import { confirmedAt, event, notice, reservation, table } from './support/samples';
import { press, show } from './support/show';

jest.mock('../api/dining');
jest.mock('../api/events');
const api = jest.mocked(dining);

beforeEach(() => {
  jest.mocked(events.fetchEvents).mockResolvedValue([event]);
  api.fetchTables.mockResolvedValue([table('1', 10), table('2', 4), table('3', 2)]);
  api.fetchOwnReservations.mockResolvedValue([]);
  api.fetchRequests.mockResolvedValue({ items: [reservation({ guestId: 'gita' })], rev: 1, complete: true });
});

describe('a guest', () => {
  test('asks for a table, and a lost answer is retried under the same key', async () => {
    api.requestTable
      .mockRejectedValueOnce(new Unanswered('timeout'))
      .mockResolvedValue(reservation({ partySize: 3 }));
    show(<Dining />);
    await screen.findByRole('button', { name: 'New request', disabled: false });
    await press('New request');
    await press('One person more');
    fireEvent.changeText(screen.getByLabelText('Note (optional)'), ' By the door ');
    await press('Send request');

    expect(await screen.findByText('Waiting for a manager')).toBeOnTheScreen();
    const [first, second] = api.requestTable.mock.calls;
    expect(first).toEqual([
      'e',
      { partySize: 3, preferredTableId: null, preferenceNote: 'By the door' },
      expect.any(String),
    ]);
    expect(second).toEqual(first);
  });

  test('keeps a note that is too long, with the error beside it', async () => {
    show(<Dining />);
    await screen.findByRole('button', { name: 'New request', disabled: false });
    await press('New request');
    fireEvent.changeText(screen.getByLabelText('Note (optional)'), 'x'.repeat(201));
    await press('Send request');
    expect(await screen.findByText('Note can be at most 200 characters.')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('x'.repeat(201))).toBeOnTheScreen();
    expect(api.requestTable).not.toHaveBeenCalled();
  });

  test.each([true, false])('sees the chip turn on a notice (notifications allowed: %s)', async (granted) => {
    jest.mocked(Notifications.getPermissionsAsync).mockResolvedValue({ granted } as any);
    api.fetchOwnReservations.mockResolvedValue([reservation()]);
    const notifier = new LocalNotifier();
    notifier.onMessage((await openInbox('me', true)).receive);
    notifier.register();
    show(<Dining />);
    await screen.findByText('Pending');

    api.fetchOwnReservations.mockResolvedValue([confirmedAt('7')]);
    await act(async () => notifier.emit(notice('1')));
    expect(await screen.findByText('Table 7')).toBeOnTheScreen();
    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledTimes(granted ? 1 : 0);
    expect(screen.queryAllByText('Notice 1')).toHaveLength(granted ? 0 : 1);
  });

  test('can read the table offline, but not ask or cancel', async () => {
    api.fetchOwnReservations.mockResolvedValue([confirmedAt('7', { eventId: 'other' })]);
    show(<Dining />);
    await screen.findByRole('button', { name: 'New request', disabled: false });
    act(() => useConnection.setState({ online: false }));
    expect(screen.getByText('Table 7')).toBeOnTheScreen();
    expect(screen.getByText('Last updated less than a minute ago.')).toBeOnTheScreen();
    for (const name of ['New request', 'Cancel request'])
      expect(screen.getByRole('button', { name })).toBeDisabled();
  });
});

describe('a manager', () => {
  test('accepts at the best fit in two taps, and a double tap sends once', async () => {
    api.sendCommand.mockResolvedValue(confirmedAt('2', { guestId: 'gita' }));
    show(<Dining />, 'manager');
    await press('Accept');
    const confirm = screen.getByRole('button', { name: 'Confirm' });
    await act(async () => [fireEvent.press(confirm), fireEvent.press(confirm)]);

    expect(await screen.findByText('Table 2, confirmed by Ben Okafor')).toBeOnTheScreen();
    expect(api.sendCommand.mock.calls).toEqual([
      ['r', { action: 'accept', tableId: 't2' }, expect.any(String)],
    ]);
  });

  test('who loses a race is told who won', async () => {
    const body = {
      code: 'already_decided',
      message: 'Already decided.',
      reservation: confirmedAt('1'),
    } as const;
    api.sendCommand.mockRejectedValue(new Refused(409, body));
    show(<Dining />, 'manager');
    await press('Reject');
    await press('Reject');
    expect(await screen.findByText('Already decided.')).toBeOnTheScreen();
    expect(screen.getAllByText('Table 1, confirmed by Ben Okafor')).not.toHaveLength(0);
    expect(api.sendCommand.mock.calls[0]![1]).toMatchObject({ action: 'reject', from: 'pending' });
  });

  test('calls a guest', async () => {
    show(<Dining />, 'manager');
    await press('Call Gita Rao');
    expect(openURL).toHaveBeenCalledWith('tel:+919812345678');
  });

  test('of 1,500 requests has only the first few drawn', async () => {
    const items = Array.from({ length: 1500 }, (_, index) => reservation({ id: `r${index}` }));
    api.fetchRequests.mockResolvedValue({ items, rev: 1, complete: true });
    show(<Dining />, 'manager');
    expect((await screen.findAllByTestId('request')).length).toBeLessThan(30);
  });
});
