import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { CAPTURE_DEVICES } from '../../platform/Proctor';
import {
  isDeviceProblem,
  type DeviceCheck,
} from '../../services/proctoring/deviceCheck';
import { Button } from '../Button';
import { Callout } from '../Callout';
import { OpenSettingsButton } from './OpenSettingsButton';

/** Explains the first device problem, and offers the ways to fix it. */
export function DeviceProblemCallout({
  deviceCheck,
}: {
  deviceCheck: DeviceCheck;
}): ReactElement | null {
  const { t } = useTranslation();
  const statuses = useStore(
    deviceCheck.store,
    useShallow(state => CAPTURE_DEVICES.map(device => state[device])),
  );
  const problem = statuses.find(isDeviceProblem);
  if (!problem) {
    return null;
  }
  const isPermissionProblem = problem === 'denied' || problem === 'blocked';
  return (
    <Callout
      tone="error"
      message={t(
        `proctoring.problems.${isPermissionProblem ? 'permission' : problem}`,
      )}
    >
      {isPermissionProblem && <OpenSettingsButton variant="inverse" />}
      <Button
        label={t('proctoring.checkAgain')}
        variant="secondary"
        onPress={deviceCheck.retryCheck}
      />
    </Callout>
  );
}
