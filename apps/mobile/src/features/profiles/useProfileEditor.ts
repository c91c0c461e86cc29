import { useState } from 'react';
import { shallow } from 'zustand/shallow';
import { useLeaveConfirmation, type LeaveConfirmation } from '../../components/useLeaveConfirmation';
import { useRecords } from '../../platform/records/useRecords';
import { useAppNavigation } from '../../platform/useAppNavigation';
import { useServices } from '../../platform/useServices';
import { useParentGate } from '../parent-gate/useParentGate';
import { readProgress, setSkillRating } from '../progress/progress.service';
import { findNameProblem, normalizeName, type NameProblem } from './name.rules';
import type { Profile } from './profiles.schema';
import { deleteProfile, readActiveProfile, readProfile, saveProfile } from './profiles.service';
import { useEnterProfile } from './useProfiles';

type ProfileDraft = Profile & { skillRating: number };

type ProfileEditorModel = {
  isNew: boolean;
  draft: ProfileDraft;
  savedName: string;
  nameProblem: NameProblem | null;
  isConfirmingDelete: boolean;
  leaveConfirmation: LeaveConfirmation;
  onChange: (changes: Partial<ProfileDraft>) => void;
  onSave: () => void;
  onOpenCertificates: () => void;
  onRequestDelete: () => Promise<void>;
  onCancelDelete: () => void;
  onConfirmDelete: () => void;
};

export function useProfileEditor(existingProfileId: string | undefined): ProfileEditorModel {
  const records = useRecords();
  const { clock, randomSource } = useServices();
  const navigation = useAppNavigation();
  const passParentGate = useParentGate();
  const enterProfile = useEnterProfile();
  const [initialDraft] = useState<ProfileDraft>(() => {
    const profileId = existingProfileId ?? randomSource.createId();
    return { ...readProfile(records, profileId), skillRating: readProgress(records, profileId).skillRating };
  });
  const [draft, setDraft] = useState(initialDraft);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const leaveConfirmation = useLeaveConfirmation(!shallow(draft, initialDraft));
  const isNew = existingProfileId === undefined;
  const nameProblem = findNameProblem(draft.name);

  function onSave(): void {
    setHasSubmitted(true);
    if (nameProblem) return;
    const now = clock.getNow();
    const { skillRating, ...profile } = draft;
    saveProfile(
      records,
      { ...profile, name: normalizeName(profile.name), createdAt: isNew ? now.toISOString() : profile.createdAt },
      now,
    );
    if (skillRating !== initialDraft.skillRating) setSkillRating(records, profile.id, skillRating);
    leaveConfirmation.leaveWithoutAsking(isNew ? () => enterProfile(profile.id) : navigation.goBack);
  }

  function onConfirmDelete(): void {
    const isActiveProfile = readActiveProfile(records)?.id === draft.id;
    leaveConfirmation.leaveWithoutAsking(
      isActiveProfile ? () => navigation.reset({ routes: [{ name: 'Profiles' }] }) : navigation.goBack,
    );
    deleteProfile(records, draft.id);
  }

  return {
    isNew,
    draft,
    savedName: initialDraft.name,
    // An empty field is not an error until the user tries to save it.
    nameProblem: hasSubmitted || nameProblem === 'too-long' ? nameProblem : null,
    isConfirmingDelete,
    leaveConfirmation,
    onChange: (changes) => setDraft((current) => ({ ...current, ...changes })),
    onSave,
    onOpenCertificates: () => navigation.navigate('Certificates', { profileId: draft.id }),
    onRequestDelete: async () => setIsConfirmingDelete(await passParentGate()),
    onCancelDelete: () => setIsConfirmingDelete(false),
    onConfirmDelete,
  };
}
