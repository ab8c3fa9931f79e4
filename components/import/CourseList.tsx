import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { GridList } from '@/components/ui/GridList';
import { LinkRow } from '@/components/ui/ListRow';
import { ScreenBody } from '@/components/ui/ScreenBody';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Skeleton } from '@/components/ui/Skeleton';
import type { ClassroomCourse } from '@/lib/api/types';
import { useCourses } from '@/lib/hooks/useClassroomQueries';
import { translateMessage } from '@/lib/i18n';

import { ClassroomFailure } from './ClassroomFailure';

type Props = { onConnect: () => unknown; onSelect: (course: ClassroomCourse) => void };

export function CourseList({ onConnect, onSelect }: Props): ReactElement {
  const { data: courses, error, refetch } = useCourses();
  const switchAccountAction = { label: translateMessage('import.classroom.switchAccount'), onPress: onConnect };

  if (error) return <ClassroomFailure error={error} onConnect={onConnect} onRetry={refetch} />;
  if (!courses) return <Skeleton />;
  if (courses.length === 0) {
    return (
      <EmptyState
        icon="school-outline"
        title={translateMessage('import.classroom.noCoursesTitle')}
        message={translateMessage('import.classroom.noCoursesMessage')}
        action={switchAccountAction}
      />
    );
  }
  return (
    <ScreenBody isNarrow>
      <GridList
        items={courses}
        header={<SectionHeader title={translateMessage('import.classroom.courses')} action={switchAccountAction} />}
        renderItem={(course) => (
          <Card>
            <LinkRow
              icon="school-outline"
              label={course.name}
              value={course.isLastUsed ? translateMessage('import.classroom.lastUsed') : undefined}
              onPress={() => onSelect(course)}
            />
          </Card>
        )}
      />
    </ScreenBody>
  );
}
