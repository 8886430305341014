import { renderApp } from '@/dev/screen-tests/renderApp';
import { createRecordingPushGateway } from '@/dev/stand-ins/createRecordingPushGateway';
import { createManualClock } from '@/dev/stand-ins/manualClock';
import { TEST_NOW } from '@/dev/stand-ins/testPhone';

export function renderWithPermission(path, permission, rows = {}, prepareGateway = () => {}) {
  const clock = createManualClock(TEST_NOW);
  const pushGateway = createRecordingPushGateway(clock, permission);
  prepareGateway(pushGateway);
  return renderApp(path, { rows, clock, adapters: { pushGateway } });
}
