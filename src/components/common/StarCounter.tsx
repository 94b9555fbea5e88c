import { useTranslation } from 'react-i18next';
import { sumStars } from '../../domain/topicProgress';
import { useDocument } from '../../hooks/useDocument';
import { ClayImage } from './ClayImage';
import { Pill } from './Pill';
import { Typography } from './Typography';

/** The sum of the topic stars. */
export function StarCounter() {
  const { t } = useTranslation();
  const starCount = sumStars(useDocument('topicProgress'));
  return (
    <Pill
      accessible
      role="img"
      testID="star-counter"
      accessibilityLabel={t('common.stars', { starCount })}
    >
      <ClayImage name="icons/star" size={28} />
      <Typography variant="title">{starCount}</Typography>
    </Pill>
  );
}
