import { type AxiosInstance, create as createAxios } from 'axios';

import type { components } from '../../src/types/api';
import { getTestDeviceKey, type TestLogin } from '../testLogins';
import { type DataSet, type DemoText, selectText } from './dataSets';

type Session = components['schemas']['Session'];
export type Workspace = components['schemas']['Workspace'];

export interface TestAccount {
  session: Session;
  /** Sends the session's token with every request. */
  api: AxiosInstance;
}

const WORKSPACE_NAME: DemoText = [
  'Sever Service',
  'Север-Сервис',
  'Авторизованный сервисный центр бытовой и климатической техники «Северо-Западный»',
];
const CERTIFICATE_HEADER: DemoText = [
  'Household appliance repair\n+7 900 000-00-00',
  'Ремонт бытовой техники\n+7 900 000-00-00',
];
const OWNER_NAME: DemoText = [
  'Sergey Petrov',
  'Сергей Петров',
  'Сергей Александрович Петров-Водкин',
];
const MEMBER_NAME: DemoText = [
  'Denis Lapin',
  'Денис Лапин',
  'Денис Вячеславович Лапин-Рождественский',
];

export async function signInTestAccount(
  apiUrl: string,
  login: TestLogin,
  demoId: string,
): Promise<TestAccount> {
  const api = createAxios({ baseURL: apiUrl, proxy: false });
  const { data: session } = await api.post<Session>('/auth/session', {
    deviceKey: getTestDeviceKey(login, demoId),
    deviceName: login === 'owner' ? 'Pixel 8' : 'iPhone 15',
  });
  api.defaults.headers.common.Authorization = `Bearer ${session.token}`;
  return { session, api };
}

export async function createWorkspace(owner: TestAccount, dataSet: DataSet): Promise<Workspace> {
  const response = await owner.api.post<Workspace>('/workspaces', {
    name: selectText(WORKSPACE_NAME, dataSet),
    currency: 'RUB',
    displayName: selectText(OWNER_NAME, dataSet),
  });
  return response.data;
}

export async function joinWorkspace(
  member: TestAccount,
  { inviteCode }: Workspace,
  dataSet: DataSet,
): Promise<void> {
  await member.api.post('/workspaces/join', {
    inviteCode,
    displayName: selectText(MEMBER_NAME, dataSet),
  });
}

export async function configureWorkspace(owner: TestAccount, dataSet: DataSet): Promise<Workspace> {
  const response = await owner.api.patch<Workspace>('/workspaces/current', {
    certificateHeader: selectText(CERTIFICATE_HEADER, dataSet),
    defaultWarrantyMonths: 6,
  });
  return response.data;
}
