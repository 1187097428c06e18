/** The props of every control that picks one of a few options. */
export interface ChoiceProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: { value: Value; label: string }[];
  value: NoInfer<Value> | null;
  onChange: (value: NoInfer<Value>) => void;
}
