import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AcceptRefusal } from '../domain/qa';
import { markReady } from '../domain/readiness';
import { applyChanges } from '../domain/rows';
import type { Section } from '../domain/sections';
import type { Sheet } from '../domain/sheet';
import { finalizeEdit, type SheetEdit } from '../domain/sheetEdit';
import { removeSignature, signSheet } from '../domain/signature';
import type { Signature, SignatureRole } from '../domain/signature';
import { createTimestamp } from '../domain/time';
import type { Database } from '../storage/database';
import { loadSheet, saveSheet } from '../storage/sheetRepository';
import { createAutosave, type SaveStatus } from './autosave';

export interface EditorOptions {
  database: Database;
  sheet: Sheet;
  /** A new sheet has no row until its first edit. */
  isNew: boolean;
  /** Asks the user whether a Ready or Exported sheet may return to Draft. */
  confirmReturnToDraft: (sheet: Sheet) => Promise<boolean>;
  onAcceptWithdrawn: (refusal: AcceptRefusal) => void;
  onSaveError: (error: unknown) => void;
}

/** A field that shows text which could not be saved. */
interface InvalidInput {
  section: Section;
  label: string;
}

export interface EditorActions {
  /**
   * The one path for every change of content. A draft changes at once; any other sheet changes
   * only after the user confirms. Resolves to false if the user cancels.
   */
  requestEdit: (edit: SheetEdit) => Promise<boolean>;
  /** `requestEdit` for event handlers. `onApplied` runs unless the user cancels. */
  editSheet: (edit: SheetEdit, onApplied?: () => void) => void;
  updateFields: (changes: Partial<Sheet>) => void;
  markReady: () => void;
  signSheet: (signature: Signature) => void;
  removeSignature: (role: SignatureRole) => void;
  /** Resolves to whether every edit is stored. */
  flushEdits: () => Promise<boolean>;
  /** Like `flushEdits`, but also stores a new sheet that has no edit yet. */
  persistSheet: () => Promise<boolean>;
  discardUnsavedEdits: () => void;
  /** Keeps the editor open until `task`, which will edit the sheet, has settled. */
  trackTask: <Result>(task: Promise<Result>) => Promise<Result>;
  /** Returns the function that unregisters `input`. */
  registerInvalidInput: (input: InvalidInput) => () => void;
  /** Reads the sheet again after an export changed its status. */
  reloadSheet: () => Promise<void>;
}

export interface EditorState {
  sheet: Sheet;
  saveStatus: SaveStatus | 'new';
  pendingTaskCount: number;
  invalidInputs: InvalidInput[];
  actions: EditorActions;
}

export type EditorStore = StoreApi<EditorState>;

export function createEditorStore(options: EditorOptions): EditorStore {
  const { database } = options;
  let savedSheet = options.isNew ? null : options.sheet;

  return createStore<EditorState>()((set, get) => {
    const autosave = createAutosave<Sheet>({
      async writeValue(sheet) {
        await database.write((orm) => saveSheet(orm, savedSheet, sheet));
        savedSheet = sheet;
      },
      onStatusChange: (saveStatus) => set({ saveStatus }),
      onError: options.onSaveError,
    });

    function commitSheet(changed: Sheet): void {
      const sheet = { ...changed, updatedAt: createTimestamp() };
      autosave.enqueue(sheet);
      set({ sheet });
    }

    function commitEdit(edited: Sheet): void {
      const { sheet, acceptRefusal } = finalizeEdit(get().sheet, edited);
      commitSheet(sheet);
      if (acceptRefusal) options.onAcceptWithdrawn(acceptRefusal);
    }

    async function requestEdit(edit: SheetEdit): Promise<boolean> {
      const { sheet } = get();
      let edited = edit(sheet);
      if (edited === sheet) return true;
      if (sheet.status !== 'draft') {
        if (!(await options.confirmReturnToDraft(sheet))) return false;
        edited = edit(get().sheet);
      }
      commitEdit(edited);
      return true;
    }

    function editSheet(edit: SheetEdit, onApplied?: () => void): void {
      void requestEdit(edit).then((isApplied) => isApplied && onApplied?.());
    }

    return {
      sheet: options.sheet,
      saveStatus: options.isNew ? 'new' : 'saved',
      pendingTaskCount: 0,
      invalidInputs: [],
      actions: {
        requestEdit,
        editSheet,
        updateFields: (changes) => editSheet((sheet) => applyChanges(sheet, changes)),
        markReady: () => commitSheet(markReady(get().sheet)),
        signSheet: (signature) => commitSheet(signSheet(get().sheet, signature)),
        removeSignature: (role) => commitSheet(removeSignature(get().sheet, role)),
        flushEdits: autosave.flush,
        persistSheet() {
          if (get().saveStatus === 'new') commitSheet(get().sheet);
          return autosave.flush();
        },
        discardUnsavedEdits: autosave.discard,
        trackTask(task) {
          set({ pendingTaskCount: get().pendingTaskCount + 1 });
          return task.finally(() => set({ pendingTaskCount: get().pendingTaskCount - 1 }));
        },
        registerInvalidInput(input) {
          set({ invalidInputs: [...get().invalidInputs, input] });
          return () =>
            set({ invalidInputs: get().invalidInputs.filter((other) => other !== input) });
        },
        async reloadSheet() {
          const { sheet } = get();
          const stored = await database.read((orm) => loadSheet(orm, sheet.id));
          // An unsaved edit, or one made during the read, is newer than `stored`.
          if (get().sheet !== sheet || savedSheet !== sheet) return;
          savedSheet = stored;
          set({ sheet: stored });
        },
      },
    };
  });
}
