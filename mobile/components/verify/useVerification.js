import { assertOnline, useIsOnline } from '@hanip/client';
import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { useVerifyVisit } from '../../api/visits';
import useDevice from '../../hooks/useDevice';
import usePositionFix from './usePositionFix';
import useScanPermissions from './useScanPermissions';

const FIX_PROGRESS = { pending: 'locating', success: 'located', error: 'unlocated' };

// From a scanned code to a verified visit, or to the problem that stopped it.
export default function useVerification({ shopId, onVerified }) {
  const { haptics } = useDevice();
  const isOnline = useIsOnline();
  const permissions = useScanPermissions();
  const fix = usePositionFix({ enabled: permissions.hasLocation });
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  // A ref, because one code fires many scan events before the next render.
  const scannedCode = useRef(null);

  const verifying = useVerifyVisit();
  const locating = useMutation({
    async mutationFn() {
      assertOnline();
      return fix.get();
    },
  });
  const isChecking = locating.isPending || verifying.isPending || verifying.isSuccess;

  function celebrate(visit) {
    haptics.success();
    onVerified(visit);
  }

  // Callbacks given to mutate are dropped when the screen closes, so a late position sends nothing.
  function submit(qrPayload) {
    locating.mutate(undefined, {
      onSuccess: (position) =>
        verifying.mutate({ shopId, qrPayload, ...position }, { onSuccess: celebrate }),
    });
  }

  function handleScan(qrPayload) {
    if (scannedCode.current !== null || !permissions.hasLocation) return;
    scannedCode.current = qrPayload;
    submit(qrPayload);
  }

  function forgetAttempt() {
    locating.reset();
    verifying.reset();
    fix.renew();
  }

  function tryAgain() {
    forgetAttempt();
    submit(scannedCode.current);
  }

  function scanAgain() {
    forgetAttempt();
    setHasCameraFailed(false);
    scannedCode.current = null;
  }

  function findProblem() {
    if (isChecking) return null;
    const failure = locating.error ?? verifying.error;
    if (failure) return failure;
    if (!isOnline) return { code: 'OFFLINE' };
    if (hasCameraFailed) return { code: 'CAMERA_FAILED' };
    return permissions.problem;
  }

  return {
    canScan: permissions.hasCamera && !hasCameraFailed,
    progress: isChecking ? 'checking' : FIX_PROGRESS[fix.status],
    problem: findProblem(),
    handleScan,
    handleCameraError: () => setHasCameraFailed(true),
    tryAgain,
    scanAgain,
  };
}
