export interface EditorTables {
  editor: { name: string; passwordHash: string };
  editorSession: { tokenHash: string; editorName: string; expiresAt: Date };
  signInThrottle: { keyHash: string; attemptCount: number; expiresAt: Date };
}
