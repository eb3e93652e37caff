import { postDueOccurrences } from '@libreta/mobile/src/sync';
import { postDueRules } from '@libreta/server/recurring/post-due-rules';
import { createTestDevice } from '../support/test-device';
import { TEST_START_MS } from '../support/test-server';
import { EDITS } from './models';

const HOUR_MS = 3_600_000;

/** What can happen to one request. `edited` and `overtaken` act between the server's answer and its arrival. */
export const NETWORK_FAULTS = ['none', 'requestLost', 'responseLost', 'repeated', 'delayedCopy', 'edited', 'overtaken'];

/** Runs the real client code of several devices against the real server, through an unreliable network. */
export async function createSimulation(testServer, clockErrorsHours) {
  testServer.clock.nowMs = TEST_START_MS;
  const user = await testServer.signIn();
  /** Every version that a user's edit committed, as `{ entity, record, deviceIndex, editName }`. */
  const userWrites = [];
  const delayedRequests = [];
  const devices = [];
  const faultQueues = clockErrorsHours.map(() => []);

  async function applyEdit(deviceIndex, { editName, choice }) {
    const device = devices[deviceIndex];
    await device.writeRecords((writer) => {
      const saveRecords = writer.saveRecords.bind(writer);
      writer.saveRecords = async (entity, ...parameters) => {
        const records = await saveRecords(entity, ...parameters);
        userWrites.push(...records.map((record) => ({ entity, record, deviceIndex, editName })));
        return records;
      };
      return EDITS[editName]({ writer, choice, device, sequenceNumber: userWrites.length });
    });
  }

  async function sendWithFaults(deviceIndex, url, init) {
    const { fault = 'none', edit } = faultQueues[deviceIndex].shift() ?? {};
    if (fault === 'requestLost') throw new Error('Simulated loss of the request');
    if (fault === 'repeated') await testServer.fetch(url, init);
    if (fault === 'delayedCopy') delayedRequests.push([url, init]);
    const response = await testServer.fetch(url, init);
    if (fault === 'responseLost') throw new Error('Simulated loss of the response');
    if (fault === 'edited') await applyEdit(deviceIndex, edit);
    if (fault === 'overtaken' && devices.length > 1) await devices[(deviceIndex + 1) % devices.length].runSync();
    return response;
  }

  /** A restart keeps the SQLite file and nothing else. */
  async function startDevice(deviceIndex) {
    devices[deviceIndex] = await createTestDevice(testServer, user, {
      storage: devices[deviceIndex]?.storage,
      fetch: (url, init) => sendWithFaults(deviceIndex, url, init),
      getDeviceNowMs: () => testServer.clock.nowMs + clockErrorsHours[deviceIndex] * HOUR_MS,
    });
    await postDueOccurrences(devices[deviceIndex]);
  }

  const postOnServer = () => postDueRules(testServer.dependencies, { userIds: [user.id] });
  const stepHandlers = {
    edit: applyEdit,
    restart: startDevice,
    async sync(deviceIndex, { faults }) {
      faultQueues[deviceIndex] = [...faults];
      await devices[deviceIndex].runSync().catch((error) => {
        if (error.code !== 'offline') throw error;
      });
      faultQueues[deviceIndex] = [];
    },
    async advanceClock(deviceIndex, { hourCount }) {
      testServer.clock.nowMs += hourCount * HOUR_MS;
      await postDueOccurrences(devices[deviceIndex]);
      if (hourCount % 2 === 0) await postOnServer();
      for (const request of delayedRequests.splice(0)) await testServer.fetch(...request);
    },
  };

  for (const deviceIndex of clockErrorsHours.keys()) await startDevice(deviceIndex);
  return {
    user,
    devices,
    userWrites,
    runStep: (step) => stepHandlers[step.kind](step.deviceIndex % devices.length, step),
    /** Syncs every device twice over a reliable network. */
    async syncAllDevices() {
      await postOnServer();
      for (const device of [...devices, ...devices]) await device.runSync();
    },
  };
}
