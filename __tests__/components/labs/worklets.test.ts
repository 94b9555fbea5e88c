import * as chainLayout from '../../../src/components/labs/chain/chainLayout';
import * as crateLayout from '../../../src/components/labs/crate/crateLayout';
import * as hoistLayout from '../../../src/components/labs/hoist/hoistLayout';
import * as leverLayout from '../../../src/components/labs/lever/leverLayout';
import * as machineLayout from '../../../src/components/labs/machine/machineLayout';
import * as slideLayout from '../../../src/components/labs/slide/slideLayout';
import * as sortingLayout from '../../../src/components/labs/sorting/sortingLayout';
import * as trackLayout from '../../../src/components/labs/track/trackLayout';
import { LAB_SOLUTIONS } from '../../../test/labSolutions';

/** The Babel plugin attaches the captured variables to each worklet. */
interface Worklet {
  __closure: Record<string, unknown>;
}

function isWorklet(value: unknown): value is Worklet {
  return typeof value === 'function' && '__closure' in value;
}

/** Returns the captures that throw on a phone's UI thread, although they work in a browser. */
function findInvalidCaptures(worklet: Worklet): string[] {
  return Object.entries(worklet.__closure).flatMap(([name, value]) => {
    if (isWorklet(value)) {
      return findInvalidCaptures(value);
    }
    return value === undefined || typeof value === 'function' ? [name] : [];
  });
}

const WORKLETS = [
  chainLayout,
  crateLayout,
  hoistLayout,
  leverLayout,
  machineLayout,
  slideLayout,
  sortingLayout,
  trackLayout,
  ...Object.values(LAB_SOLUTIONS).map(lab => lab.model),
]
  .flatMap((exports): unknown[] => Object.values(exports))
  .filter(isWorklet);

test('the models and layouts capture only defined values and other worklets', () => {
  expect(WORKLETS).not.toHaveLength(0);
  expect(WORKLETS.flatMap(findInvalidCaptures)).toEqual([]);
});
