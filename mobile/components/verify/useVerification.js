import { useIsOnline } from '@hanip/client';
import { shopIdInLink, shopIdInQrPayload } from '@hanip/rules';
import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { useVerifyVisit } from '../../api/visits';
import useDevice from '../../hooks/useDevice';
import { problemFromError } from './problems';
import usePositionFix from './usePositionFix';
import useScanPermissions from './useScanPermissions';

// From a scanned code to a verified visit, or to the problem that stopped it. With no `shopId`,
// the visit is to whichever shop the code names.
export default function useVerification({ shopId, onVerified, onWindowPoster }) {
  const { haptics } = useDevice();
  const isOnline = useIsOnline();
  const permissions = useScanPermissions();
  const fix = usePositionFix({ enabled: permissions.hasLocation });
  const locating = useMutation({ mutationFn: fix.take });
  const verifying = useVerifyVisit();
  const [failure, setFailure] = useState(null);
  // A ref, because one code fires many scan events before the next render.
  const scan = useRef(null);
  const hasLostReply = useRef(false);
  const isChecking = locating.isPending || verifying.isPending || verifying.isSuccess;

  function findProblem() {
    if (isChecking) return null;
    if (failure) return failure;
    return isOnline ? permissions.problem : { kind: 'OFFLINE' };
  }

  function handleScan(qrPayload) {
    if (scan.current || !isOnline || !permissions.hasLocation) return;
    scan.current = { shopId: shopId ?? shopIdInQrPayload(qrPayload), qrPayload };
    const linkedShopId = shopIdInLink(qrPayload);
    if (linkedShopId) onWindowPoster(linkedShopId);
    else if (scan.current.shopId) submit();
    else setFailure({ kind: 'NOT_HANIP_CODE' });
  }

  // Callbacks given to mutate are dropped when the screen closes, so a late position sends nothing.
  function submit() {
    setFailure(null);
    locating.mutate(undefined, { onSuccess: verifyFrom, onError: handleError });
  }

  function verifyFrom(position) {
    verifying.mutate(
      { ...scan.current, ...position },
      { onSuccess: (visit) => handleVerified(visit.id), onError: handleError },
    );
  }

  function handleVerified(visitId) {
    haptics.success();
    onVerified(visitId);
  }

  function handleError(error) {
    const problem = problemFromError(error);
    if (problem.kind === 'UNCONFIRMED') hasLostReply.current = true;

    // The attempt whose reply was lost did record a visit, and that is why this one is refused.
    if (hasLostReply.current && problem.openVisitId) handleVerified(problem.openVisitId);
    else if (problem.kind === 'OFFLINE') scanAgain();
    else setFailure({ ...problem, shopId: scan.current.shopId });
  }

  function scanAgain() {
    setFailure(null);
    scan.current = null;
  }

  return {
    canScan: permissions.hasCamera && failure?.kind !== 'CAMERA_FAILED',
    progress: isChecking ? 'checking' : fix.progress,
    problem: findProblem(),
    handleScan,
    handleCameraError: () => setFailure({ kind: 'CAMERA_FAILED' }),
    tryAgain: submit,
    scanAgain,
  };
}
