import { api } from '../../../api/client';
import { notifyProblem } from '../../../utils/notify';
import { usePaperMutationOptions } from '../paperQueries';

interface QuestionPosition {
  sectionId: string;
  index: number;
}

export function useMoveQuestion(
  paperId: string,
): (questionId: string, position: QuestionPosition) => void {
  const { mutateAsync } = api.useMutation(
    'post',
    '/admin/papers/{id}/questions/{questionId}/move',
    usePaperMutationOptions(paperId),
  );
  return (questionId, position) => {
    mutateAsync({
      params: { path: { id: paperId, questionId } },
      body: position,
    }).catch(notifyProblem);
  };
}
