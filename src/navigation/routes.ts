import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';
import type { CertificateDesign, FieldValues } from '../domain/design';
import type { EditorParams } from '../domain/editorDraft';
import type { ProFeature } from '../domain/pro';
import type { TemplateFilter } from '../services/templates/templateListings';

/** What the chosen template will make. */
export type TemplatePurpose = 'certificate' | 'batch';

export type TabParams = {
  Home: undefined;
  Templates: { filter: TemplateFilter } | undefined;
  Log: undefined;
  Settings: undefined;
};

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  AllWork: undefined;
  TemplatePicker: { purpose: TemplatePurpose };
  TemplatePreview: { templateId: string; purpose?: TemplatePurpose };
  Editor: EditorParams;
  CertificateDetail: { certificateId: string; outcome?: 'saved' | 'corrected' };
  /** `values` are those in use with the design, so that they can be removed from its wording. */
  ShareTemplate: { name: string; design: CertificateDesign; values?: FieldValues };
  ImportTemplate: { uri: string; size?: number | null };
  AddForm: undefined;
  AssetLibrary: undefined;
  SealMaker: { isUpload?: boolean; replacedAssetId?: string } | undefined;
  SignaturePad: { replacedAssetId?: string } | undefined;
  /** With `recipientIndex`, the row of that recipient opens for editing. */
  BatchImport: { batchId: string; recipientIndex?: number };
  BatchProof: { batchId: string; recipientIndex?: number };
  BatchDetail: { batchId: string };
  SendInOrder: { batchId: string };
  Ceremony: { batchId: string };
  Paywall: { feature?: ProFeature };
  Language: undefined;
  SerialFormat: undefined;
  Privacy: undefined;
  Licences: undefined;
  Backup: undefined;
  Restore: undefined;
};

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

export function useStackNavigation(): NativeStackNavigationProp<StackParams> {
  return useNavigation<NativeStackNavigationProp<StackParams>>();
}
