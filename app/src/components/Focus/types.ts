import type { ReactNode, RefObject } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export interface EngineTargetOptions {
  enabled: boolean;
  onPress?: () => void;
  onLongPress?: () => void;
}

export interface EngineTarget<Host> {
  ref: RefObject<Host | null>;
  take(): void;
}

export interface EngineGroupProps {
  enabled: boolean;
  trap: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}
