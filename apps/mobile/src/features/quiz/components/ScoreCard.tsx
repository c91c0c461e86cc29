import { colors, fontFamilies, Text } from '@orbitling/ui';
import type { ReactElement } from 'react';
import { StyleSheet, View, type TextStyle } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { commonMessages } from '../../../components/common.messages';
import { Illustration } from '../../../components/Illustration';
import { STORE_URL } from '../../../platform/store-link.constants';
import { gradeScore } from '../quiz-result.rules';
import { quizMessages as messages } from '../quiz.messages';
import { ScoreStars } from '../../../components/ScoreStars';

export type SharedScore = { title: string; score: number; total: number };

/** The image that a score is shared as. It carries no name. Sizes are hundredths of `width`. */
export function ScoreCard({
  title,
  score,
  total,
  width,
  onDisplay,
}: SharedScore & { width: number; onDisplay: () => void }): ReactElement {
  const unit = width / 100;

  function renderLine(text: string, size: number, color: string): ReactElement {
    const style: TextStyle = {
      fontFamily: fontFamilies.heading,
      fontSize: size * unit,
      lineHeight: size * unit * 1.25,
      color,
    };
    return (
      <Text isFixedSize style={style}>
        {text}
      </Text>
    );
  }

  return (
    <View style={{ width }}>
      <Illustration asset="backdrops/welcome" aspectRatio={1.35} onDisplay={onDisplay} />
      <View style={[styles.score, { gap: unit, padding: 5 * unit }]}>
        {renderLine(`${messages.shareHeadline} · ${title}`, 4, colors.foreground.primary)}
        {renderLine(messages.score(score, total), 10, colors.foreground.default)}
        <ScoreStars starCount={gradeScore(score, total).starCount} size={10 * unit} />
      </View>
      <View style={[styles.invitation, { padding: 5 * unit }]}>
        <View>
          {renderLine(messages.shareInvitation, 4, colors.foreground.muted)}
          {renderLine(commonMessages.appName, 10, colors.foreground.default)}
        </View>
        <QRCode value={STORE_URL} size={22 * unit} quietZone={2 * unit} color={colors.background.page} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  score: { alignItems: 'center' },
  invitation: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    backgroundColor: colors.background.card,
  },
});
