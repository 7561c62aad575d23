import type { ReactElement } from 'react';
import { API_PREFIX } from '../../../api/client';
import type { Schemas } from '../../../api/types';
import classes from './preview.module.css';

interface QuestionImageProps {
  image: Schemas['AttachedImage'];
  maxHeight: number;
}

export function QuestionImage({
  image,
  maxHeight,
}: QuestionImageProps): ReactElement {
  return (
    <img
      src={`${API_PREFIX}/admin/question-images/${image.id}`}
      alt={image.description}
      width={image.width}
      height={image.height}
      loading="lazy"
      className={classes.image}
      style={{ maxHeight }}
    />
  );
}
