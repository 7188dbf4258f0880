export interface JobProgress {
  step: string;
  completedCount?: number;
  totalCount?: number;
}

export type ProgressReporter = (progress: JobProgress) => void;

export interface JobFailure {
  /** The code of a `CodedError`; `interrupted` when the process ended; otherwise `unexpected`. */
  code: string;
  line?: number;
  value?: string;
}

export type JobState =
  | { status: "running"; progress: JobProgress | null }
  | { status: "succeeded" }
  | { status: "failed"; failure: JobFailure };

/** Returns the message for the code of `failure`, or the one for `unexpected` when `messages` lacks that code. */
export function selectFailureMessage<Message>(
  messages: Record<string, Message> & { unexpected: Message },
  failure: JobFailure,
): Message {
  return messages[failure.code] ?? messages.unexpected;
}
