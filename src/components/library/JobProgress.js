import { useSelector } from 'react-redux';

import { useText } from '../../contexts/text.js';
import { Progress } from '../Progress.js';

/** The save or export under way. It reads the store itself, so that its steps redraw nothing else. */
export function JobProgress({ style }) {
  const { t } = useText();
  const job = useSelector((state) => state.library.job);
  return job && <Progress value={job.progress} label={t(`library.${job.kind}`)} style={style} />;
}
