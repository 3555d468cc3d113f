/** What binds a field to its value. */
export interface FieldProps<Value> {
  value: Value;
  onChange: (value: Value) => void;
  error?: string;
}

export interface Form<Values> {
  values: Values;
  set: (changes: Partial<Values>) => void;
  field: <Name extends keyof Values & string>(name: Name) => FieldProps<Values[Name]>;
  /** A failure that belongs to no field. */
  error: string | undefined;
  /**
   * Runs a save or a delete. A second tap while it runs, or after `close`, does nothing. Whatever it throws
   * is shown, beneath its field if it names one, and the typed text stays.
   */
  run: (action: () => Promise<unknown>) => Promise<void>;
  /** Starts again from these values, with nothing to lose. `saved` says what became of the last ones. */
  reset: (values: Values, saved?: string) => void;
  /** What `reset` said, until the next change or action. */
  saved: string | undefined;
  /** Leaves without asking. */
  close: () => void;
}

/** What a button needs of the form that it stands in. */
export type FormActions = Pick<Form<unknown>, 'run' | 'close'>;
