import type { DetailChanges } from "@outfit-rating/contract";
import type { ReactNode } from "react";
import type { Question } from "../../services/pieces/choices";
import { QuestionChips } from "./QuestionChips";

type Props = { questions: Question[]; onAnswer(changes: DetailChanges): void };

export function QuestionList({ questions, onAnswer }: Props): ReactNode {
  return questions.map((question) => <QuestionChips key={question.title} question={question} onAnswer={onAnswer} />);
}
