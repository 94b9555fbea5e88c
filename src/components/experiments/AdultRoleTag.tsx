import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import type { AdultRole } from '../../types/content';
import { Tag } from '../common/Tag';

const TAG_APPEARANCES = {
  none: { tone: 'link', icon: 'chatbubble-ellipses' },
  required: { tone: 'warning', icon: 'people' },
  performs: { tone: 'error', icon: 'warning' },
} as const;

interface AdultRoleTagProps {
  adultRole: AdultRole;
  style?: StyleProp<ViewStyle>;
}

export function AdultRoleTag({ adultRole, style }: AdultRoleTagProps) {
  const { t } = useTranslation();
  return (
    <Tag
      label={t(`experiments.adultRoles.${adultRole}`)}
      {...TAG_APPEARANCES[adultRole]}
      style={style}
    />
  );
}
