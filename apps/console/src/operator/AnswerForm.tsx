import { findAnswerError, MAX_FIELD_LENGTH, normalizeAnswerText, type FieldKey, type TaskAnswer } from '@deckle/shared';
import { useRef, useState, type KeyboardEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '../components/TextField';
import { useLanguage } from '../i18n';
import type { en } from '../i18n/en';
import { FieldPicker } from './FieldPicker';
import { ShortcutButton } from './ShortcutButton';
import type { LoadedTask } from './TaskQueue';

const HINT_KEYS: Partial<Record<FieldKey, keyof typeof en.hints>> = {
  fullName: 'name',
  nameReading: 'name',
  phone: 'number',
  mobile: 'number',
  fax: 'number',
  email: 'email',
  website: 'website',
  address: 'address',
};

/** Safari ends a composition before the key event that confirms it, and marks that event with this key code only. */
const IME_KEY_CODE = 229;

interface AnswerFormProps {
  task: LoadedTask;
  onSubmit: (answer: TaskAnswer) => void;
}

export function AnswerForm({ task, onSubmit }: AnswerFormProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const inputRef = useRef<HTMLInputElement>(null);
  const [text, setText] = useState(task.draft?.text ?? '');
  const [targetKey, setTargetKey] = useState(task.draft?.fieldKey);
  const [isWrongField, setIsWrongField] = useState(targetKey !== undefined);
  const [error, setError] = useState(task.error);

  function submitText(): void {
    const fieldKey = isWrongField ? targetKey : task.fieldKey;
    const message = fieldKey
      ? findAnswerError(fieldKey, normalizeAnswerText(fieldKey, text))?.[language]
      : t('task.fieldRequired');
    if (!message) return onSubmit(isWrongField ? { text, fieldKey } : { text });
    setError(message);
    if (fieldKey) inputRef.current?.focus();
  }

  function toggleWrongField(): void {
    setIsWrongField(!isWrongField);
    setError(undefined);
    inputRef.current?.focus();
  }

  function handleKeyDown(event: KeyboardEvent): void {
    if (event.nativeEvent.isComposing || event.keyCode === IME_KEY_CODE || event.repeat) return;
    if (event.key === 'Escape' && isWrongField) toggleWrongField();
    if (event.key !== 'Enter') return;
    event.preventDefault();
    submitText();
  }

  return (
    <div className="answer">
      <div className="answer-fields">
        <TextField
          ref={inputRef}
          label={t('task.input')}
          hint={t(`hints.${HINT_KEYS[task.fieldKey] ?? 'text'}`)}
          error={error}
          value={text}
          maxLength={MAX_FIELD_LENGTH}
          autoFocus
          // The browser must neither store the text nor send it to a spelling service.
          autoComplete="off"
          autoCapitalize="off"
          spellCheck={false}
          onChange={(event) => {
            setText(event.target.value);
            setError(undefined);
          }}
          onKeyDown={handleKeyDown}
        />
        {isWrongField && (
          <FieldPicker
            value={targetKey}
            excludedKey={task.fieldKey}
            onChange={setTargetKey}
            onKeyDown={handleKeyDown}
          />
        )}
      </div>
      <div className="button-row">
        <button type="button" className="primary" onClick={submitText}>
          {t('task.submit')}
          <kbd aria-hidden>Enter</kbd>
        </button>
        <ShortcutButton action="unreadable" onActivate={() => onSubmit({ isUnreadable: true })} />
        <ShortcutButton action="wrongField" isPressed={isWrongField} onActivate={toggleWrongField} />
        <ShortcutButton action="falsePositive" onActivate={() => onSubmit({ isFalsePositive: true })} />
      </div>
    </div>
  );
}
