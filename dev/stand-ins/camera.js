import { shopLink } from '@hanip/rules';
import QRCode from 'qrcode';
import { useEffect, useEffectEvent, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { getControls, setControl, shopWhereIStand, useControls } from './controls';

const SCAN_EVERY_MS = 700;

export const camera = {
  getPermission: async () => permission(),

  async requestPermission() {
    if (getControls().camera === 'undetermined') setControl('camera', 'granted');
    return permission();
  },
};

// Like a real scanner, it reports the code for as long as that stays in view.
export function Scanner({ onScan, torch, style }) {
  const text = codeInView(useControls());
  const canvas = useRef(null);
  const report = useEffectEvent(() => {
    // The bench starts its clock at this mark.
    performance.mark('scan');
    onScan(text);
  });

  useEffect(() => {
    if (!text) return undefined;
    QRCode.toCanvas(canvas.current, text, { width: 170, margin: 2 });
    const timer = setInterval(() => report(), SCAN_EVERY_MS);
    return () => clearInterval(timer);
  }, [text]);

  return (
    <View style={[styles.room, torch && styles.lit, style]}>
      <View style={styles.poster}>{text && <canvas ref={canvas} />}</View>
    </View>
  );
}

function permission() {
  const answer = getControls().camera;
  return { granted: answer === 'granted', canAskAgain: answer !== 'denied' };
}

function codeInView(controls) {
  if (controls.code === 'own') return shopWhereIStand(controls)?.qrPayload;
  if (controls.code === 'window') return shopLink(controls.siteUrl, controls.shopId);
  if (controls.code === 'foreign') return 'WIFI:T:nopass;S:Guests;;';
  return controls.shops.find((shop) => shop.id === controls.code)?.qrPayload;
}

const styles = StyleSheet.create({
  room: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundImage: 'radial-gradient(#5A4638, #17120E)',
  },
  lit: { backgroundImage: 'radial-gradient(#A58A70, #2B2119)' },
  poster: { marginBottom: 160, transform: 'rotate(-4deg)' },
});
