export interface DecisionOption<Value extends string = string> {
  readonly value: Value;
  readonly label: string;
  readonly detail?: string;
}

export interface DecisionSpec<Value extends string = string> {
  /** Identifies the same decision in every plan of one text. */
  readonly id: string;
  readonly topic: 'fileLayout' | 'column' | 'deviceType' | 'wiring';
  readonly title: string;
  readonly detail?: string;
  readonly options: readonly DecisionOption<Value>[];
}

export interface Decision extends DecisionSpec {
  /** An `open` decision blocks the import. */
  readonly status: 'open' | 'answered' | 'inferred';
  /** The option in effect or, while the decision is open, the suggested one. */
  readonly value: string | undefined;
}

/** Option values by decision ID. A value that is not an option of its decision is ignored. */
export type Answers = ReadonlyMap<string, string>;

/** Records each point at which the text has more than one reading, and applies the user's answers. */
export class DecisionLog {
  private readonly decisionsById = new Map<string, Decision>();

  constructor(private readonly answers: Answers) {}

  /** Returns undefined until the user has answered. */
  askQuestion<Value extends string>(spec: DecisionSpec<Value>, suggestion?: Value): Value | undefined {
    const answer = this.findAnswer(spec);
    const status = answer === undefined ? 'open' : 'answered';
    this.decisionsById.set(spec.id, { ...spec, status, value: answer ?? suggestion });
    return answer;
  }

  /** Returns `inferredValue` unless the user has chosen another. */
  inferValue<Value extends string>(spec: DecisionSpec<Value>, inferredValue: Value): Value {
    const value = this.findAnswer(spec) ?? inferredValue;
    this.decisionsById.set(spec.id, { ...spec, status: 'inferred', value });
    return value;
  }

  /** Infers `value` when `isCertain`, and otherwise asks with `value` as the suggestion. */
  inferOrAsk<Value extends string>(
    spec: DecisionSpec<Value>,
    value: Value | undefined,
    isCertain: boolean,
  ): Value | undefined {
    return isCertain && value !== undefined ? this.inferValue(spec, value) : this.askQuestion(spec, value);
  }

  listDecisions(): Decision[] {
    return [...this.decisionsById.values()];
  }

  private findAnswer<Value extends string>({ id, options }: DecisionSpec<Value>): Value | undefined {
    const answer = this.answers.get(id);
    return answer === undefined ? undefined : options.find(({ value }) => value === answer)?.value;
  }
}
