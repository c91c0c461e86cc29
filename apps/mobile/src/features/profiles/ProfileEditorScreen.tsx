import {
  Button,
  Dialog,
  ListGroup,
  ListRow,
  MediaRow,
  Screen,
  SegmentedControl,
  Stack,
  SwitchRow,
  Text,
  TextField,
} from '@orbitling/ui';
import { CertificateIcon } from 'phosphor-react-native/src/icons/Certificate';
import { SpeakerHighIcon } from 'phosphor-react-native/src/icons/SpeakerHigh';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { useRef, type ReactElement } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';
import { LeaveDialog } from '../../components/LeaveDialog';
import { ScreenHeader } from '../../components/ScreenHeader';
import type { ScreenProps } from '../../platform/navigation.types';
import { Avatar } from './Avatar';
import { AvatarPicker } from './AvatarPicker';
import { getDisplayName, NAME_PROBLEM_MESSAGES, profileMessages as messages } from './profiles.messages';
import { getNearestLevel, STARTING_LEVELS } from './starting-level.rules';
import { useProfileEditor } from './useProfileEditor';

const LEVEL_OPTIONS = STARTING_LEVELS.map(({ name, skillRating }) => ({
  value: skillRating,
  label: messages.levels[name],
}));

export function ProfileEditorScreen({ route }: ScreenProps<'ProfileEditor'>): ReactElement {
  const model = useProfileEditor(route.params?.profileId);
  const { draft, isNew, nameProblem, onChange } = model;
  const scrollRef = useRef<ScrollView>(null);

  function onSave(): void {
    // The name field is the only one that can be invalid, and it is at the top.
    scrollRef.current?.scrollTo({ y: 0 });
    model.onSave();
  }

  return (
    <>
      <Screen
        scrollRef={scrollRef}
        header={<ScreenHeader title={isNew ? messages.newTitle : messages.editTitle} />}
        footer={<Button label={isNew ? messages.create : messages.save} onPress={onSave} />}
      >
        <MediaRow
          leading={
            <View style={styles.avatar}>
              <Avatar avatarId={draft.avatarId} size={80} />
            </View>
          }
        >
          <TextField
            label={messages.nameLabel}
            placeholder={messages.namePlaceholder}
            value={draft.name}
            error={nameProblem && NAME_PROBLEM_MESSAGES[nameProblem]}
            autoCapitalize="words"
            returnKeyType="done"
            onChangeText={(name) => onChange({ name })}
          />
        </MediaRow>
        <AvatarPicker avatarId={draft.avatarId} onChange={(avatarId) => onChange({ avatarId })} />
        <Stack gap="x1_5">
          <Text variant="captionStrong" color="muted">
            {messages.levelLabel}
          </Text>
          <SegmentedControl
            label={messages.levelLabel}
            options={LEVEL_OPTIONS}
            value={getNearestLevel(draft.skillRating)}
            onChange={(skillRating) => onChange({ skillRating })}
          />
          <Text variant="caption" color="muted">
            {messages.levelHint}
          </Text>
        </Stack>
        <ListGroup>
          <SwitchRow
            icon={SpeakerHighIcon}
            title={messages.autoRead}
            detail={messages.autoReadDetail}
            isOn={draft.isAutoReadEnabled}
            onChange={(isAutoReadEnabled) => onChange({ isAutoReadEnabled })}
          />
          {!isNew && (
            <ListRow
              icon={CertificateIcon}
              iconColor="primary"
              title={messages.certificates}
              onPress={model.onOpenCertificates}
            />
          )}
          {!isNew && (
            <ListRow icon={TrashIcon} iconColor="error" title={messages.delete} onPress={model.onRequestDelete} />
          )}
        </ListGroup>
      </Screen>
      <LeaveDialog confirmation={model.leaveConfirmation} {...messages.discard} />
      {model.isConfirmingDelete && (
        <Dialog
          artwork={<Avatar avatarId={draft.avatarId} size={80} />}
          title={messages.deleteTitle}
          description={messages.deleteText(getDisplayName(model.savedName))}
          confirmAction={{ variant: 'danger', label: messages.confirmDelete, onPress: model.onConfirmDelete }}
          cancelAction={{ label: messages.cancelDelete, onPress: model.onCancelDelete }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  avatar: { alignSelf: 'flex-start' },
});
