/** Every record of a profile starts with this, so that deleting the profile needs no list of them. */
export function getProfileKeyPrefix(profileId: string): string {
  return `profile/${profileId}/`;
}

export function getProfileKey(profileId: string, recordName: string): string {
  return `${getProfileKeyPrefix(profileId)}${recordName}`;
}
