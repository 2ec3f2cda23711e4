import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { MaterialBoard } from '../../../components/material/MaterialBoard';
import { Card } from '../../../components/ui/Card';
import { createMaterialCounts, getMaterialValue } from '../../../domain/material/materialCounts';
import { formatMaterialAnswer, getBoardLimits } from '../../../domain/practice/materialTask';
import { PRACTICE_SENTENCES } from '../../../domain/speech/sentences/practiceSentences';
import { useLayoutClass } from '../../../hooks/useLayoutClass';
import { CheckButton } from './CheckButton';
import { NumberPrompt } from './NumberPrompt';
import { TaskLayout } from './TaskLayout';
import type { TaskProps } from './taskProps';
import { useTaskPrompt } from './useTaskPrompt';

export function BuildMaterialTask({
  prompt,
  range,
  aids,
  feedback,
  onAnswer,
}: TaskProps): ReactElement {
  const target = prompt.number;
  const { isShort, gap } = useLayoutClass();
  const taskPrompt = useTaskPrompt(PRACTICE_SENTENCES.buildMaterial);
  const [counts, setCounts] = useState(() => createMaterialCounts(0));
  const builtValue = getMaterialValue(counts);

  return (
    <TaskLayout
      direction="build_material"
      taskPrompt={taskPrompt}
      actions={
        <CheckButton
          isDisabled={builtValue === 0}
          onPress={() => onAnswer({ answer: formatMaterialAnswer(builtValue, target) })}
        />
      }
      feedback={feedback}
    >
      <NumberPrompt value={target} aids={aids} style={{ height: isShort ? '17%' : '20%' }} />
      <Card style={[styles.boardCard, { padding: gap }]}>
        <MaterialBoard
          {...getBoardLimits(target, range)}
          counts={counts}
          isColoured={aids.hasColours}
          showsCounts={false}
          isDisabled={feedback !== null}
          hasSupply={feedback === null}
          onChange={setCounts}
        />
      </Card>
    </TaskLayout>
  );
}

const styles = StyleSheet.create({
  boardCard: { flex: 1 },
});
