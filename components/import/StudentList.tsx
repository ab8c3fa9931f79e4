import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { Skeleton } from '@/components/ui/Skeleton';
import { useAndroidBackButton } from '@/lib/hooks/useAndroidBackButton';
import { useStudents } from '@/lib/hooks/useClassroomQueries';
import { translateMessage } from '@/lib/i18n';

import { ClassroomFailure } from './ClassroomFailure';
import { NameSelection } from './NameSelection';

type Props = { courseId: string; onConnect: () => unknown; onChangeCourse: () => void };

export function StudentList({ courseId, onConnect, onChangeCourse }: Props): ReactElement {
  const { data: students, error, refetch } = useStudents(courseId);
  useAndroidBackButton(onChangeCourse, useIsFocused());

  if (error) return <ClassroomFailure error={error} onConnect={onConnect} onRetry={refetch} />;
  if (!students) return <Skeleton />;
  if (students.length === 0) {
    return (
      <EmptyState
        icon="people-outline"
        title={translateMessage('import.classroom.noStudentsTitle')}
        message={translateMessage('import.classroom.noStudentsMessage')}
        action={{ label: translateMessage('import.classroom.otherCourse'), onPress: onChangeCourse }}
      />
    );
  }
  return <NameSelection people={students} source="classroom" />;
}
