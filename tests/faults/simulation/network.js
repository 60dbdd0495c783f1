import { setTimeout as sleep } from 'node:timers/promises';

const LONGEST_DELAY_MS = 80;
const LATEST_STEPS = 12;

/** Gives requests and socket frames their fates, until `heal`. */
export function createNetwork() {
  let strays = [];
  let isHealed = false;

  function keepForLater(sendCopy, pick) {
    strays.push({ sendCopy, stepsLeft: 1 + (pick % LATEST_STEPS) });
  }

  const OUTCOMES = {
    pass: () => {},
    dropRequest: () => 'dropRequest',
    dropReply: () => 'dropReply',
    duplicate: () => 'duplicate',
    slowRequest: (pick) => sleep(pick % LONGEST_DELAY_MS),
    slowReply: (pick) => ({ holdReply: sleep(pick % LONGEST_DELAY_MS) }),
    // The phone gives up on it, and it reaches the server after whatever the phone did next.
    arriveLate: (pick, sendCopy) => (keepForLater(sendCopy, pick), 'dropRequest'),
    repeatLate: (pick, sendCopy) => keepForLater(sendCopy, pick),
  };

  async function deliverStrays(isDue) {
    const due = strays.filter(isDue);
    strays = strays.filter((stray) => !due.includes(stray));
    for (const { sendCopy } of due) await sendCopy();
  }

  const network = {
    isServerDown: false,
    disturb(link, fates) {
      let turn = 0;
      const nextFate = () => (isHealed ? { name: 'pass' } : fates[turn++ % fates.length]);
      link.intercept = async (_request, sendCopy) => {
        const { name, pick } = nextFate();
        const outcome = await OUTCOMES[name](pick, sendCopy);
        return network.isServerDown ? 'dropRequest' : outcome;
      };
      link.filterSocketData = (direction) =>
        nextFate().name !== (direction === 'up' ? 'dropRequest' : 'dropReply');
    },
    afterStep: () => deliverStrays((stray) => (stray.stepsLeft -= 1) === 0),
    heal() {
      isHealed = true;
      return deliverStrays(() => true);
    },
  };
  return network;
}
