import { getCourse, getRankTitle } from '@orbitling/content';
import { fontFamilies } from '@orbitling/ui';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Text, View, type TextStyle, type ViewStyle } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { Illustration } from '../../../components/Illustration';
import { RankBadge } from '../../../components/RankBadge';
import { STORE_URL } from '../../../platform/store-link.constants';
import type { Certificate } from '../../progress/progress.types';
import { getRecipientLines, INK, PAPER, type TextLine } from '../certificate-layout.rules';
import { certificateMessages as messages } from '../certificates.messages';

/** The background, the ribbon and the badge. */
export const PAPER_PICTURE_COUNT = 3;

const CENTERED = { x: PAPER.width / 2, width: 900, color: INK.text };

type CertificatePaperProps = {
  courseId: string;
  /** Without it, the name and the date are left blank. */
  certificate?: Certificate;
  width: number;
  onDisplay?: () => void;
};

/** The certificate itself, at any width. Positions are in the drawing units of `PAPER`. */
export function CertificatePaper({ courseId, certificate, width, onDisplay }: CertificatePaperProps): ReactElement {
  const { title, rankAwarded } = getCourse(courseId);
  const scale = width / PAPER.width;
  const size = { width, height: PAPER.height * scale };

  function getBox(x: number, y: number, boxWidth: number, boxHeight: number): ViewStyle {
    return {
      ...styles.box,
      left: (x - boxWidth / 2) * scale,
      top: (y - boxHeight / 2) * scale,
      width: boxWidth * scale,
      height: boxHeight * scale,
    };
  }

  function renderLine(line: TextLine, style: TextStyle, suffix?: ReactNode): ReactElement {
    return (
      <View key={line.y} style={getBox(line.x, line.y, line.width, line.fontSize * 2)}>
        <Text
          allowFontScaling={false}
          adjustsFontSizeToFit
          numberOfLines={1}
          style={[styles.line, { fontSize: line.fontSize * scale, color: line.color }, style]}
        >
          {line.text}
          {suffix !== undefined && <Text style={styles.strong}>{suffix}</Text>}
        </Text>
      </View>
    );
  }

  return (
    <View style={size}>
      <Illustration asset="certificate/background" style={size} onDisplay={onDisplay} />
      {renderLine(
        { ...CENTERED, text: messages.academy, y: 112, fontSize: 24, color: INK.gold },
        { ...styles.strong, letterSpacing: 6 * scale },
      )}
      {renderLine({ ...CENTERED, text: messages.heading, y: 176, fontSize: 62 }, styles.heading)}
      {certificate && getRecipientLines(certificate).map((line) => renderLine(line, styles.strong))}
      {renderLine({ ...CENTERED, text: messages.passedCourse, y: 436, fontSize: 34 }, styles.regular, title)}
      {renderLine(
        { ...CENTERED, text: messages.earnedRank, y: 486, fontSize: 34 },
        styles.regular,
        certificate?.rankTitle ?? getRankTitle(rankAwarded),
      )}
      <View style={[getBox(226, 682, 290, 3), styles.rule]} />
      {renderLine(
        { text: messages.dateCaption(rankAwarded), x: 226, y: 708, width: 290, fontSize: 23, color: INK.text },
        styles.regular,
      )}
      <Illustration asset="certificate/ribbon" style={getBox(550, 672, 176, 176)} onDisplay={onDisplay} />
      <View style={getBox(550, 616, 172, 172)}>
        <RankBadge rankIndex={rankAwarded} size={172 * scale} onDisplay={onDisplay} />
      </View>
      <View style={getBox(890, 634, 116, 116)}>
        <QRCode value={STORE_URL} size={116 * scale} ecl="L" color={INK.text} backgroundColor="transparent" />
      </View>
      {renderLine(
        { text: messages.qrCaption, x: 890, y: 718, width: 260, fontSize: 23, color: INK.text },
        styles.regular,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { position: 'absolute', justifyContent: 'center' },
  line: { textAlign: 'center' },
  heading: { fontFamily: fontFamilies.heading },
  regular: { fontFamily: fontFamilies.regular },
  strong: { fontFamily: fontFamilies.strong },
  rule: { backgroundColor: INK.rule },
});
