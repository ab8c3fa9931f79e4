import { useQueryClient } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';

import { ClassroomFailure } from '@/components/import/ClassroomFailure';
import { CourseList } from '@/components/import/CourseList';
import { StudentList } from '@/components/import/StudentList';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import type { ClassroomCourse } from '@/lib/api/types';
import { useAccount } from '@/lib/hooks/useAccount';
import { useAction } from '@/lib/hooks/useAction';
import { translateMessage } from '@/lib/i18n';

export default function ClassroomImportScreen(): ReactElement {
  const { classroom } = useAccount();
  const queryClient = useQueryClient();
  const [course, setCourse] = useState<ClassroomCourse | null>(null);
  const [connectionError, setConnectionError] = useState<unknown>(null);
  const clearCourse = (): void => setCourse(null);

  const connection = useAction(async () => {
    setConnectionError(null);
    clearCourse();
    await classroom.connectAccount().catch(setConnectionError);
    await queryClient.resetQueries({ queryKey: ['classroom'] });
  });

  function renderContent(): ReactElement {
    if (connection.isRunning) return <Skeleton />;
    if (connectionError)
      return <ClassroomFailure error={connectionError} onConnect={connection.run} onRetry={connection.run} />;
    if (course) return <StudentList courseId={course.id} onConnect={connection.run} onChangeCourse={clearCourse} />;
    return <CourseList onConnect={connection.run} onSelect={setCourse} />;
  }

  return (
    <Screen>
      <Header
        title={course?.name ?? translateMessage('import.classroom.source')}
        onBack={course ? clearCourse : undefined}
      />
      {renderContent()}
    </Screen>
  );
}
