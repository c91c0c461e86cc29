import { radii, useMeasuredSize } from '@orbitling/ui';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Certificate } from '../../progress/progress.types';
import { PAPER } from '../certificate-layout.rules';
import { certificateMessages as messages } from '../certificates.messages';
import { CertificatePaper } from './CertificatePaper';

/** Drawn until the first layout. Android rejects a font size of 0. */
const UNMEASURED_WIDTH = 320;

/** The certificate at the width of its parent. */
export function CertificatePreview(props: { courseId: string; certificate?: Certificate }): ReactElement {
  const { width, onLayout } = useMeasuredSize();
  return (
    <View
      accessible
      role="img"
      aria-label={messages.describeCertificate(props.courseId, props.certificate)}
      onLayout={onLayout}
      style={styles.frame}
    >
      <View style={StyleSheet.absoluteFill}>
        <CertificatePaper {...props} width={width || UNMEASURED_WIDTH} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', aspectRatio: PAPER.width / PAPER.height, borderRadius: radii.medium, overflow: 'hidden' },
});
