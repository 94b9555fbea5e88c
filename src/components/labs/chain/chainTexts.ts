import type { TFunction } from 'i18next';
import type { ChainState, LossSite } from '../../../domain/labs/chainModel';
import {
  CHAIN_BLOCK_COUNT,
  CHAIN_INPUT_J,
  getChainAccount,
  getLossBlockCounts,
  hasMismatch,
  type Chain,
} from '../../../domain/labs/chainParts';
import { formatQuantity } from '../frame/formatReadings';

export function formatChainStatus(
  t: TFunction,
  { chain, phase, hiddenSites }: Pick<ChainState, 'chain' | 'phase' | 'hiddenSites'>,
): string {
  const account = getChainAccount(chain);
  if (account === null) {
    return t(hasMismatch(chain) ? 'energyLabs.chain.mismatch' : 'energyLabs.chain.incomplete');
  }
  if (phase !== 'finished') {
    return t(`energyLabs.chain.${phase}`);
  }
  const lossCounts = getLossBlockCounts(account);
  const formatLoss = (site: LossSite) => (hiddenSites.includes(site) ? '?' : lossCounts[site]);
  return t('energyLabs.chain.account', {
    kind: t(`common.energyKinds.${account.usefulKind}`),
    useful: account.usefulBlockCount,
    converterLoss: formatLoss('converter'),
    deviceLoss: formatLoss('device'),
    total: CHAIN_BLOCK_COUNT,
  });
}

export function formatChainReadings(t: TFunction, chain: Chain): string {
  const account = getChainAccount(chain);
  if (account === null) {
    return t('energyLabs.chain.emptyReadings', { blockJ: CHAIN_INPUT_J / CHAIN_BLOCK_COUNT });
  }
  return t('energyLabs.chain.readings', {
    input: CHAIN_INPUT_J,
    electrical: formatQuantity(account.electricalJ),
    kind: t(`common.energyKinds.${account.usefulKind}`),
    useful: formatQuantity(account.usefulJ),
    loss: formatQuantity(account.converterLossJ + account.deviceLossJ),
    efficiency: formatQuantity((100 * account.usefulJ) / CHAIN_INPUT_J),
  });
}
