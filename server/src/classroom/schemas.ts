import { z } from 'zod';

export const classroomHeadersSchema = z.object({
  'x-google-access-token': z
    .string()
    .max(4096)
    .regex(/^[!-~]+$/, 'must be printable ASCII without spaces')
    .describe('Google OAuth access token. It is forwarded to Google, and never stored or logged.'),
});

export const courseParamsSchema = z.object({ courseId: z.string().regex(/^[\w-]{1,255}$/, 'must be a course id') });

const courseSchema = z.object({ id: z.string(), name: z.string() }).meta({ id: 'ClassroomCourse' });
export type ClassroomCourse = z.infer<typeof courseSchema>;

const studentSchema = z.object({ id: z.string(), name: z.string() }).meta({ id: 'ClassroomStudent' });
export type ClassroomStudent = z.infer<typeof studentSchema>;

export const coursesResponseSchema = z.object({ courses: z.array(courseSchema) });

export const studentsResponseSchema = z.object({ students: z.array(studentSchema) });
