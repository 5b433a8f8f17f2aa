import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { AssistantMode } from '../domain/enumerations';
import type { OrderDraft } from '../domain/orderDraft';
import type { OrderFilter } from '../domain/orderStatus';

export type TabParamList = {
  Today: undefined;
  Orders: { filter?: OrderFilter } | undefined;
  Clients: undefined;
  Parts: undefined;
  Finances: undefined;
};

/** `orderId` edits that order. The other parameters prefill a new one. */
export interface OrderEditorParams {
  orderId?: string;
  clientId?: string;
  callbackOfOrderId?: string;
  /** A calendar date. */
  visitDate?: string;
  draft?: OrderDraft;
}

export type StackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  OrderCard: { orderId: string };
  OrderEditor: OrderEditorParams | undefined;
  FinishOrder: { orderId: string };
  /** Without `certificateId` it previews a new version. */
  Certificate: { orderId: string; certificateId?: string };
  Estimate: { orderId: string };
  PhotoViewer: { orderId: string; photoId: string };
  ErrorCode: { orderId: string };
  ClientCard: { clientId: string };
  ClientEditor: { clientId?: string } | undefined;
  ContactImport: undefined;
  PartCard: { partId: string };
  /** `partId` edits that part. `initialName` prefills a new one. */
  PartEditor: { partId?: string; initialName?: string } | undefined;
  ExpenseEditor: { expenseId?: string; orderId?: string } | undefined;
  Debts: undefined;
  /** `orderId` prefills Diagnose from that order. */
  Assistant: { mode?: AssistantMode; orderId?: string } | undefined;
  Sync: undefined;
  Settings: undefined;
  WorkspaceSettings: undefined;
  CertificateHeader: undefined;
  Members: undefined;
  Devices: undefined;
  RecoveryEmail: undefined;
  PriceList: undefined;
  Import: { kind: 'parts' | 'clients' | 'priceList' };
  Export: undefined;
  Help: undefined;
};

export type StackScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  NativeStackScreenProps<StackParamList>
>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation types `useNavigation` through this namespace.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging needs an interface.
    interface RootParamList extends StackParamList {}
  }
}
