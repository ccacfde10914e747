const Sequencer = require('@jest/test-sequencer').default;

const SLOWEST = [
  /hermes/,
  /flows\/app/,
  /detector/,
  /paperUnderLight/,
  /filters/,
  /compress/,
  /phones\/camera\./,
  /smallPrint/,
  /flows/,
  /faults/,
];
const rank = ({ path }) => [...SLOWEST, /./].findIndex((pattern) => pattern.test(path));

/** With no earlier run to go by, Jest orders files by size, and can leave the longest to run alone at the end. */
module.exports = class SlowestFirst extends Sequencer {
  sort(tests) {
    return super.sort(tests).sort((a, b) => rank(a) - rank(b));
  }
};
