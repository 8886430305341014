import { createRecordingPushGateway } from '@/dev/stand-ins/createRecordingPushGateway';
import { createManualClock } from '@/dev/stand-ins/manualClock';

import { createScheduler } from '../createScheduler';

const NOTIFICATION = { key: 'a', deliverAt: 1000, title: 'Dentist', body: '', date: '2027-03-03' };

async function startWithNotification() {
  const gateway = createRecordingPushGateway(createManualClock(0), 'granted');
  const updateSchedule = createScheduler(gateway);
  await updateSchedule([NOTIFICATION], 0);
  return { gateway, updateSchedule, schedule: jest.spyOn(gateway, 'schedule') };
}

test('an unchanged notification is not scheduled again', async () => {
  const { updateSchedule, schedule } = await startWithNotification();

  await updateSchedule([NOTIFICATION], 0);

  expect(schedule).not.toHaveBeenCalled();
});

test('a launch schedules an unchanged notification again', async () => {
  const { gateway, schedule } = await startWithNotification();

  await createScheduler(gateway)([NOTIFICATION], 0);

  expect(schedule).toHaveBeenCalledTimes(1);
});

test('a notification that the system is late with is not cancelled', async () => {
  const { gateway, updateSchedule } = await startWithNotification();

  await updateSchedule([], NOTIFICATION.deliverAt + 1);

  expect(await gateway.listScheduledIds()).toHaveLength(1);
});
