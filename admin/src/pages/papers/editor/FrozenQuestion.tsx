import { Card, Text } from '@mantine/core';
import type { ReactElement } from 'react';
import type { Schemas } from '../../../api/types';
import { joinParts } from '../../../utils/formatText';
import type { Paper } from '../paperQueries';
import { QuestionPreview } from '../preview/QuestionPreview';
import classes from './editor.module.css';

interface FrozenQuestionProps {
  paper: Paper;
  question: Schemas['AdminQuestion'];
  heading: string;
}

export function FrozenQuestion(props: FrozenQuestionProps): ReactElement {
  const { topic, skill } = props.question;
  return (
    <Card className={classes.wideCard}>
      <QuestionPreview {...props} showsAnswer />
      <Text size="xs" c="dimmed" mt="sm">
        {joinParts(topic && `Topic: ${topic}`, skill && `Skill: ${skill}`)}
      </Text>
    </Card>
  );
}
