import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { useDerivedValue } from 'react-native-reanimated';
import { SORTING_ITEM_TEXTS } from '../../../content/labs';
import { SORTING_ITEMS, SORTING_MODEL } from '../../../domain/labs/sortingModel';
import { useFeedbackOnIncrease } from '../../../hooks/useFeedbackOnIncrease';
import { useLabSimulation } from '../../../hooks/useLabSimulation';
import { EnergyBlock } from '../../common/EnergyBlocks';
import { LabButton } from '../frame/LabButton';
import { StatusLine } from '../frame/StatusLine';
import { LabFrame, type LabProps } from '../frame/LabFrame';
import { Actor, Sprite, StageImage } from '../stage/Sprite';
import { StageBox } from '../stage/StageBox';
import { StageLabel } from '../stage/StageLabel';
import { SortableItem } from './SortableItem';
import { getBinCenter, getSortingLayout, ITEM_SPRITES, summarizeSorting } from './sortingLayout';

const DEGUL_IMAGES = [
  'characters/degul-search',
  'characters/degul-cheer',
  'characters/degul-think',
] as const;
/** It ends short of the bins, so it gives no answer away. */
const GESTURE = { from: { x: 146, y: 96 }, to: { x: 146, y: 244 } };
const OUTCOME_COLORS = { none: 'text', match: 'success', mismatch: 'warning' } as const;

export function SortingLab({ session }: LabProps) {
  const { t } = useTranslation();
  const { state, summary, dispatch } = useLabSimulation(SORTING_MODEL, session, summarizeSorting);
  const layout = useDerivedValue(() => getSortingLayout(state.value));
  const { bins, selectedItem, outcome } = summary;
  const texts = selectedItem && SORTING_ITEM_TEXTS[selectedItem];
  useFeedbackOnIncrease(summary.matchCount, 'correct');
  useFeedbackOnIncrease(summary.mismatchCount, 'wrong');

  function getStatus() {
    if (texts === null) {
      return t('energyLabs.sorting.hint');
    }
    return outcome === 'none' ? texts.clue : t(`energyLabs.sorting.${outcome}`);
  }

  function selectNextItem() {
    const index = SORTING_ITEMS.findIndex(item => item === selectedItem) + 1;
    dispatch({ type: 'select', item: SORTING_ITEMS[index % SORTING_ITEMS.length]! });
  }

  return (
    <LabFrame
      session={session}
      gesture={GESTURE}
      getReadings={() => texts?.reading ?? t('energyLabs.sorting.readings')}
      meter={<StatusLine text={getStatus()} color={OUTCOME_COLORS[outcome]} />}
      controls={
        <>
          <LabButton
            icon="search"
            label={t('energyLabs.sorting.nextItem')}
            caption={t('energyLabs.sorting.captions.nextItem')}
            isPrimary
            onPress={selectNextItem}
          />
          {bins.map(({ kind }, binIndex) => (
            <LabButton
              key={kind}
              energyKind={kind}
              caption={t(`common.energyKinds.${kind}`)}
              disabled={selectedItem === null}
              label={t('energyLabs.sorting.drop', { kind: t(`common.energyKinds.${kind}`) })}
              onPress={() => dispatch({ type: 'drop', binIndex })}
            />
          ))}
          {session.challenge === null && (
            <LabButton
              icon="swap-horizontal"
              label={t('energyLabs.sorting.nextRound')}
              caption={t('energyLabs.sorting.captions.nextRound')}
              onPress={() => dispatch({ type: 'nextRound' })}
            />
          )}
        </>
      }
    >
      <Sprite layout={layout} part="selection" image="labs/glow" width={140} />
      <Actor layout={layout} part="degul" images={DEGUL_IMAGES} width={80} />
      {bins.map(({ kind, item }, index) => {
        const { x, y } = getBinCenter(index, bins.length);
        return (
          <Fragment key={kind}>
            {item && (
              <StageImage image={ITEM_SPRITES[item].image} at={{ x, y: y - 32 }} width={50} />
            )}
            <StageImage image="labs/basket" at={{ x, y }} width={104} anchorY={0.66} />
            <StageBox at={{ x, y: y + 8 }} width={30}>
              <EnergyBlock kind={kind} />
            </StageBox>
            <StageLabel
              at={{ x, y: y + 38 }}
              text={t(`common.energyKinds.${kind}`)}
              color={item ? 'success' : 'text'}
            />
          </Fragment>
        );
      })}
      {SORTING_ITEMS.map(item => (
        <SortableItem key={item} item={item} state={state} dispatch={dispatch} />
      ))}
    </LabFrame>
  );
}
