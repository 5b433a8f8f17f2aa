import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '../../context/DialogContext';
import { useRuntime } from '../../context/RuntimeContext';
import { useToast } from '../../context/ToastContext';
import * as accountApi from '../../services/api/accountApi';
import type { Device } from '../../services/api/types';
import { useIsOnline } from '../sync/useIsOnline';
import { useAsyncAction } from '../useAsyncAction';
import { useErrorMessage } from '../useErrorMessage';

/** Both fields are absent while the first request is in flight. */
interface DevicesResult {
  devices?: Device[];
  errorMessage?: string;
}

interface Devices extends DevicesResult {
  loadDevices: () => Promise<void>;
  revokeDevice: (device: Device) => Promise<void>;
}

export function useDevices(): Devices {
  const { t } = useTranslation();
  const { apiClient } = useRuntime();
  const isOnline = useIsOnline();
  const requestConfirmation = useConfirm();
  const { showToast } = useToast();
  const getErrorMessage = useErrorMessage();
  const [result, setResult] = useState<DevicesResult>({});

  function loadDevices(): Promise<void> {
    return accountApi.getAccount(apiClient).then(
      ({ devices }) => setResult({ devices }),
      (error: unknown) => setResult({ errorMessage: getErrorMessage(error) }),
    );
  }

  const handleOnline = useEffectEvent(loadDevices);
  useEffect(() => {
    if (isOnline) void handleOnline();
  }, [isOnline]);

  const revocation = useAsyncAction(async ({ id, name }: Device) => {
    const isConfirmed = await requestConfirmation({
      title: t('account.devices.revokeTitle', { name }),
      message: t('account.devices.revokeMessage'),
      confirmLabel: t('account.devices.revokeConfirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await accountApi.revokeDevice(apiClient, id);
    showToast(t('account.devices.revoked'));
    await loadDevices();
  });

  return { ...result, loadDevices, revokeDevice: revocation.run };
}
