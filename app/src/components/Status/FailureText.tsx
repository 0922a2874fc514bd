import { useEffect, type FC } from 'react';
import { AccessibilityInfo } from 'react-native';
import { AppText } from '@components/Typography/AppText';
import type { TextVariant } from '@themes/typography';

interface Props {
  variant?: TextVariant;
  children: string | null;
}

export const FailureText: FC<Props> = ({ variant, children }) => {
  // Only browsers read an alert out by its role.
  useEffect(() => {
    if (children) AccessibilityInfo.announceForAccessibility(children);
  }, [children]);
  return children ? (
    <AppText variant={variant} tone="danger" role="alert">
      {children}
    </AppText>
  ) : null;
};
