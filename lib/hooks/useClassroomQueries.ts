import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { ClassroomStudent } from '@/lib/api/types';
import type { CourseOption } from '@/lib/classroom/classroomClient';

import { useAccount } from './useAccount';

// `gcTime: 0` drops each result with its screen, so every visit asks again and no roster lingers in memory.

export function useIsClassroomConnected(): UseQueryResult<boolean> {
  const { classroom } = useAccount();
  return useQuery({ queryKey: ['classroom', 'isConnected'], queryFn: () => classroom.isConnected(), gcTime: 0 });
}

export function useCourses(): UseQueryResult<CourseOption[]> {
  const { classroom } = useAccount();
  return useQuery({ queryKey: ['classroom', 'courses'], queryFn: () => classroom.listCourses(), gcTime: 0 });
}

export function useStudents(courseId: string): UseQueryResult<ClassroomStudent[]> {
  const { classroom } = useAccount();
  return useQuery({
    queryKey: ['classroom', 'students', courseId],
    queryFn: () => classroom.listStudents(courseId),
    gcTime: 0,
  });
}
