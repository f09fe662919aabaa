import {
  useNavigation,
  type CompositeNavigationProp,
  type NavigatorScreenParams,
} from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { Section } from '../domain/sections';
import type { SignatureRole } from '../domain/signature';

export type RootRoutes = {
  Disclaimer: undefined;
  Records: undefined;
  /** A null `sheetId` starts a new sheet. */
  Editor: { sheetId: string | null };
  Pack: { sheetIds: string[] };
  HandoverLog: undefined;
  Settings: undefined;
  Company: undefined;
  Instruments: undefined;
  DefaultLimits: undefined;
  QaTemplate: undefined;
  Backup: undefined;
  Server: undefined;
  DisclaimerReview: undefined;
  DeleteAllData: undefined;
};

export type TabRoutes = Record<Section, undefined>;

/** The screens of one open sheet. */
export type EditorRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  /** With `circuitId`, Next stays within that circuit. */
  Reading: { readingId: string; circuitId?: string };
  ReadingDetails: { readingId: string; focusedField: 'conductor' | 'testVoltage' | 'note' };
  ReadingLimit: { readingId: string };
  Override: { readingId: string };
  AddCircuits: undefined;
  Circuit: { circuitId: string };
  SheetProtection: undefined;
  /** A defect with an unknown id is created by its first edit. */
  Defect: { defectId: string };
  Photo: { photoId: string };
  Signature: { role: SignatureRole };
  Export: undefined;
};

export type RootScreenProps<Name extends keyof RootRoutes> = NativeStackScreenProps<
  RootRoutes,
  Name
>;

export type EditorScreenProps<Name extends keyof EditorRoutes> = NativeStackScreenProps<
  EditorRoutes,
  Name
>;

type RootNavigation = NativeStackNavigationProp<RootRoutes>;
type EditorNavigation = CompositeNavigationProp<
  NativeStackNavigationProp<EditorRoutes>,
  RootNavigation
>;

export function useRootNavigation(): RootNavigation {
  return useNavigation<RootNavigation>();
}

export function useEditorNavigation(): EditorNavigation {
  return useNavigation<EditorNavigation>();
}
