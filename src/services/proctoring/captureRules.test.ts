import { createCaptureRules } from './captureRules';

function setUpRules({ isCameraOpened = true } = {}) {
  let timeMs = 0;
  const events = [];
  const lostDevices = [];
  const rules = createCaptureRules({
    getTimeMs: () => timeMs,
    onEvent: event => events.push({ ...event, second: timeMs / 1000 }),
    onDeviceLost: device => lostDevices.push(device),
  });
  const setCamera = isWorking =>
    rules.handleSignal({ type: 'deviceState', device: 'camera', isWorking });
  const setMicrophone = isWorking =>
    rules.handleSignal({
      type: 'deviceState',
      device: 'microphone',
      isWorking,
    });

  function advanceSeconds(seconds) {
    for (let index = 0; index < seconds; index += 1) {
      timeMs += 1000;
      rules.evaluateRules();
    }
  }

  setMicrophone(true);
  if (isCameraOpened) {
    setCamera(true);
  }
  return {
    ...rules,
    lostDevices,
    setCamera,
    setMicrophone,
    advanceSeconds,
    showFaces(faceCount, seconds) {
      rules.handleSignal({ type: 'faceCount', faceCount });
      advanceSeconds(seconds);
    },
    playSound(levelDbfs, seconds) {
      rules.handleSignal({ type: 'audioLevel', levelDbfs });
      advanceSeconds(seconds);
    },
    listFlags: () => events.filter(({ type }) => type !== 'snapshot'),
    listSnapshotSeconds: () =>
      events
        .filter(({ type }) => type === 'snapshot')
        .map(({ second }) => second),
  };
}

describe('snapshots', () => {
  it('takes one every 60 seconds', () => {
    const rules = setUpRules();

    rules.advanceSeconds(130);

    expect(rules.listSnapshotSeconds()).toEqual([5, 65, 125]);
  });

  it('takes a single overdue one when the camera returns', () => {
    const rules = setUpRules();
    rules.setCamera(false);
    rules.advanceSeconds(200);

    rules.setCamera(true);
    rules.advanceSeconds(10);

    expect(rules.listSnapshotSeconds()).toEqual([200]);
  });
});

describe('noFace', () => {
  it('flags one long absence once, at 10 seconds', () => {
    const rules = setUpRules();

    rules.showFaces(0, 600);

    expect(rules.listFlags()).toEqual([{ type: 'noFace', second: 10 }]);
  });

  it('starts counting again when a face appears', () => {
    const rules = setUpRules();

    rules.showFaces(0, 9);
    rules.showFaces(1, 1);
    rules.showFaces(0, 9);

    expect(rules.listFlags()).toEqual([]);
  });

  it('flags a second absence after the student has returned', () => {
    const rules = setUpRules();

    rules.showFaces(0, 10);
    rules.showFaces(1, 5);
    rules.showFaces(0, 10);

    expect(rules.listFlags()).toEqual([
      { type: 'noFace', second: 10 },
      { type: 'noFace', second: 25 },
    ]);
  });

  it('does not flag a failed detector', () => {
    const rules = setUpRules();

    rules.showFaces(0, 2);
    rules.showFaces(null, 60);

    expect(rules.listFlags()).toEqual([]);
  });

  it('discards the last face count when the app is backgrounded', () => {
    const rules = setUpRules();
    rules.showFaces(0, 2);

    rules.setBackgrounded(true);
    rules.advanceSeconds(60);

    expect(rules.listFlags()).toEqual([]);
  });
});

describe('multipleFaces', () => {
  it('flags a second face immediately', () => {
    const rules = setUpRules();

    rules.showFaces(2, 30);

    expect(rules.listFlags()).toEqual([{ type: 'multipleFaces', second: 0 }]);
  });

  it('treats a flickering detection as one event', () => {
    const rules = setUpRules();

    [2, 1, 2, 1, 3].forEach(faceCount => rules.showFaces(faceCount, 1));

    expect(rules.listFlags()).toHaveLength(1);
  });
});

describe('loudAudio', () => {
  it('flags a level above -20 dBFS once, at 3 seconds', () => {
    const rules = setUpRules();

    rules.playSound(-19.9, 30);

    expect(rules.listFlags()).toEqual([
      { type: 'loudAudio', level: -19.9, second: 3 },
    ]);
  });

  it('does not flag exactly -20 dBFS', () => {
    const rules = setUpRules();

    rules.playSound(-20, 30);

    expect(rules.listFlags()).toEqual([]);
  });

  it('does not flag a sound shorter than 3 seconds', () => {
    const rules = setUpRules();

    rules.playSound(-5, 2);
    rules.playSound(-50, 10);

    expect(rules.listFlags()).toEqual([]);
  });
});

describe('cameraLost', () => {
  it('flags a stopped camera once, and not as a missing face', () => {
    const rules = setUpRules();
    rules.showFaces(0, 1);

    rules.setCamera(false);
    rules.advanceSeconds(120);

    expect(rules.listFlags()).toEqual([{ type: 'cameraLost', second: 4 }]);
  });

  it('flags a camera that never opens', () => {
    const rules = setUpRules({ isCameraOpened: false });

    rules.advanceSeconds(60);

    expect(rules.listFlags()).toEqual([{ type: 'cameraLost', second: 18 }]);
  });

  it('does not flag the pause in the background', () => {
    const rules = setUpRules();

    rules.setCamera(false);
    rules.setBackgrounded(true);
    rules.advanceSeconds(30);
    rules.setBackgrounded(false);
    rules.advanceSeconds(1);
    rules.setCamera(true);

    expect(rules.listFlags()).toEqual([]);
  });

  it('does not flag a lost camera again after a visit to the background', () => {
    const rules = setUpRules();
    rules.setCamera(false);
    rules.advanceSeconds(10);

    rules.setBackgrounded(true);
    rules.advanceSeconds(10);
    rules.setBackgrounded(false);
    rules.advanceSeconds(10);

    expect(rules.listFlags()).toEqual([{ type: 'cameraLost', second: 3 }]);
  });
});

describe('a stopped microphone', () => {
  it.each([
    [2, []],
    [3, ['microphone']],
  ])('after %i seconds has the lost devices %j', (seconds, expectedDevices) => {
    const rules = setUpRules();

    rules.setMicrophone(false);
    rules.advanceSeconds(seconds);

    expect(rules.lostDevices).toEqual(expectedDevices);
  });

  it('is not lost while the app is in the background', () => {
    const rules = setUpRules();

    rules.setBackgrounded(true);
    rules.setMicrophone(false);
    rules.advanceSeconds(30);

    expect(rules.lostDevices).toEqual([]);
  });
});
