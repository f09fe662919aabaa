import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import type { ApiFailure } from '../../api/apiResult';
import { testConnection } from '../../api/client';
import { parseServerAddress, parseUploadKey } from '../../api/connectionInput';
import type { ServerConnection } from '../../api/serverConnection';
import type { TextFieldProps } from '../../components/TextField';
import { isBlank } from '../../domain/text';
import { useServerConnection, useSetServerConnection } from '../../hooks/useServerConnection';
import { t } from '../../i18n';
import { useSetting } from '../../providers/SettingsProvider';

type Field = Pick<TextFieldProps, 'value' | 'error' | 'onChange'>;
type SaveMode = 'tested' | 'untested';

interface Submission {
  connection: ServerConnection;
  mode: SaveMode;
}

export interface ServerForm {
  addressField: Field;
  keyField: Field;
  /** True while the typed address is the one whose key the phone holds. */
  hasSavedKey: boolean;
  isDirty: boolean;
  /** Its data is the failure of the test, if there was one. Then nothing was saved. */
  submission: UseMutationResult<ApiFailure | undefined, Error, Submission>;
  submitForm: (mode: SaveMode) => void;
  clearForm: () => void;
}

/** The saved key never enters its field, so an edited address cannot take it to another server. */
export function useServerForm(): ServerForm {
  const savedUrl = useSetting('serverUrl') ?? '';
  const savedConnection = useServerConnection();
  const setServerConnection = useSetServerConnection();
  const [texts, setTexts] = useState({ address: savedUrl, key: '' });
  const [showsErrors, setShowsErrors] = useState(false);

  const address = parseServerAddress(texts.address);
  const hasSavedKey = savedConnection !== null && savedConnection.serverUrl === address.value;
  const key = parseUploadKey(
    hasSavedKey && isBlank(texts.key) ? savedConnection.uploadKey : texts.key,
  );

  const submission = useMutation({
    async mutationFn({ connection, mode }: Submission) {
      const failure = mode === 'tested' ? (await testConnection(connection)).failure : undefined;
      if (!failure) await setServerConnection(connection);
      return failure;
    },
  });

  function changeTexts(changes: Partial<typeof texts>): void {
    setTexts((current) => ({ ...current, ...changes }));
    setShowsErrors(false);
    submission.reset();
  }

  function submitForm(mode: SaveMode): void {
    setShowsErrors(true);
    if (address.error || key.error || submission.isPending) return;
    Keyboard.dismiss();
    const connection = { serverUrl: address.value, uploadKey: key.value };
    submission.mutate(
      { connection, mode },
      {
        onSuccess(failure) {
          setShowsErrors(false);
          if (!failure) setTexts({ address: connection.serverUrl, key: '' });
        },
      },
    );
  }

  const addressError = address.error && t(`links.server.addressError.${address.error}`);
  const keyError = key.error && t(`links.server.keyError.${key.error}`);
  return {
    addressField: {
      value: texts.address,
      error: showsErrors ? addressError : undefined,
      onChange: (text) => changeTexts({ address: text }),
    },
    keyField: {
      value: texts.key,
      error: showsErrors ? keyError : undefined,
      onChange: (text) => changeTexts({ key: text }),
    },
    hasSavedKey,
    isDirty: !isBlank(texts.key) || (!isBlank(texts.address) && address.value !== savedUrl),
    submission,
    submitForm,
    clearForm: () => changeTexts({ address: '', key: '' }),
  };
}
