// Generated from server/openapi.json by `npm run generate:api`. Do not edit.
import { baseApi as api } from './baseApi';
export const addTagTypes = [
  'auth',
  'company',
  'users',
  'media',
  'clients',
  'properties',
  'imports',
  'measurements',
  'rooflines',
  'renders',
  'designs',
  'products',
  'projectTypes',
  'projects',
  'opportunities',
  'jobs',
  'crews',
  'fieldwork',
  'timeEntries',
  'seasonPlans',
  'seasons',
  'estimates',
  'invoices',
  'payments',
  'portal',
  'messages',
  'notifications',
  'inventory',
  'installations',
  'storageBins',
  'exports',
  'dashboard',
  'reports',
  'search',
  'assistant',
  'timeline',
];
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: (build) => ({
      getHealth: build.query({
        query: () => ({ url: `/health` }),
        providesTags: [],
      }),
      requestCode: build.mutation({
        query: (queryArg) => ({
          url: `/auth/request`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['auth'],
      }),
      verifyCode: build.mutation({
        query: (queryArg) => ({
          url: `/auth/verify`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['auth'],
      }),
      getProfile: build.query({
        query: () => ({ url: `/auth/me` }),
        providesTags: ['auth'],
      }),
      switchAccount: build.mutation({
        query: (queryArg) => ({
          url: `/auth/switch`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['auth'],
      }),
      signOut: build.mutation({
        query: () => ({ url: `/auth/sign-out`, method: 'POST' }),
        invalidatesTags: ['auth'],
      }),
      getCompany: build.query({
        query: () => ({ url: `/company` }),
        providesTags: ['company'],
      }),
      updateCompany: build.mutation({
        query: (queryArg) => ({
          url: `/company`,
          method: 'PATCH',
          body: queryArg.body,
        }),
        invalidatesTags: ['company'],
      }),
      listTimeZones: build.query({
        query: () => ({ url: `/company/time-zones` }),
        providesTags: ['company'],
      }),
      getCompanyLogo: build.query({
        query: (queryArg) => ({
          url: `/company/logos/${encodeURIComponent(String(queryArg.key))}`,
        }),
        providesTags: ['company'],
      }),
      listUsers: build.query({
        query: (queryArg) => ({
          url: `/users`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ['users'],
      }),
      createUser: build.mutation({
        query: (queryArg) => ({
          url: `/users`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['users'],
      }),
      updateUser: build.mutation({
        query: (queryArg) => ({
          url: `/users/${encodeURIComponent(String(queryArg.id))}`,
          method: 'PATCH',
          body: queryArg.body,
        }),
        invalidatesTags: ['users'],
      }),
      deleteOwnSignIn: build.mutation({
        query: () => ({ url: `/users/me`, method: 'DELETE' }),
        invalidatesTags: ['users'],
      }),
      uploadMedia: build.mutation({
        query: (queryArg) => ({
          url: `/media`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['media'],
      }),
      getMediaFile: build.query({
        query: (queryArg) => ({
          url: `/media/${encodeURIComponent(String(queryArg.key))}`,
          params: {
            size: queryArg.size,
            expires: queryArg.expires,
            signature: queryArg.signature,
          },
        }),
        providesTags: ['media'],
      }),
      listClients: build.query({
        query: (queryArg) => ({
          url: `/clients`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
            status: queryArg.status,
            search: queryArg.search,
          },
        }),
        providesTags: ['clients'],
      }),
      createClient: build.mutation({
        query: (queryArg) => ({
          url: `/clients`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['clients'],
      }),
      getClientCounts: build.query({
        query: () => ({ url: `/clients/counts` }),
        providesTags: ['clients'],
      }),
      getClient: build.query({
        query: (queryArg) => ({
          url: `/clients/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ['clients'],
      }),
      updateClient: build.mutation({
        query: (queryArg) => ({
          url: `/clients/${encodeURIComponent(String(queryArg.id))}`,
          method: 'PATCH',
          body: queryArg.body,
        }),
        invalidatesTags: ['clients'],
      }),
      deleteClient: build.mutation({
        query: (queryArg) => ({
          url: `/clients/${encodeURIComponent(String(queryArg.id))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['clients'],
      }),
      listProperties: build.query({
        query: (queryArg) => ({
          url: `/properties`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
            clientId: queryArg.clientId,
            needsPin: queryArg.needsPin,
          },
        }),
        providesTags: ['properties'],
      }),
      createProperty: build.mutation({
        query: (queryArg) => ({
          url: `/properties`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['properties'],
      }),
      getPropertyCounts: build.query({
        query: () => ({ url: `/properties/counts` }),
        providesTags: ['properties'],
      }),
      getProperty: build.query({
        query: (queryArg) => ({
          url: `/properties/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ['properties'],
      }),
      updateProperty: build.mutation({
        query: (queryArg) => ({
          url: `/properties/${encodeURIComponent(String(queryArg.id))}`,
          method: 'PATCH',
          body: queryArg.body,
        }),
        invalidatesTags: ['properties'],
      }),
      deleteProperty: build.mutation({
        query: (queryArg) => ({
          url: `/properties/${encodeURIComponent(String(queryArg.id))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['properties'],
      }),
      addPropertyPhoto: build.mutation({
        query: (queryArg) => ({
          url: `/properties/${encodeURIComponent(String(queryArg.id))}/photos`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['properties'],
      }),
      createImport: build.mutation({
        query: (queryArg) => ({
          url: `/imports/clients`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['imports'],
      }),
      getImport: build.query({
        query: (queryArg) => ({
          url: `/imports/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ['imports'],
      }),
      updateImport: build.mutation({
        query: (queryArg) => ({
          url: `/imports/${encodeURIComponent(String(queryArg.id))}`,
          method: 'PATCH',
          body: queryArg.body,
        }),
        invalidatesTags: ['imports'],
      }),
      listImportEntries: build.query({
        query: (queryArg) => ({
          url: `/imports/${encodeURIComponent(String(queryArg.id))}/entries`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
            outcome: queryArg.outcome,
          },
        }),
        providesTags: ['imports'],
      }),
      commitImport: build.mutation({
        query: (queryArg) => ({
          url: `/imports/${encodeURIComponent(String(queryArg.id))}/commit`,
          method: 'POST',
        }),
        invalidatesTags: ['imports'],
      }),
      listMeasurements: build.query({
        query: (queryArg) => ({
          url: `/measurements`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
            propertyId: queryArg.propertyId,
          },
        }),
        providesTags: ['measurements'],
      }),
      createMeasurement: build.mutation({
        query: (queryArg) => ({
          url: `/measurements`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['measurements'],
      }),
      getMeasurement: build.query({
        query: (queryArg) => ({
          url: `/measurements/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ['measurements'],
      }),
      updateMeasurement: build.mutation({
        query: (queryArg) => ({
          url: `/measurements/${encodeURIComponent(String(queryArg.id))}`,
          method: 'PATCH',
          body: queryArg.body,
        }),
        invalidatesTags: ['measurements'],
      }),
      deleteMeasurement: build.mutation({
        query: (queryArg) => ({
          url: `/measurements/${encodeURIComponent(String(queryArg.id))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['measurements'],
      }),
      suggestRooflines: build.mutation({
        query: (queryArg) => ({
          url: `/rooflines/suggest`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['rooflines'],
      }),
      snapRoofline: build.mutation({
        query: (queryArg) => ({
          url: `/rooflines/snap`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['rooflines'],
      }),
      getRooflineSearch: build.query({
        query: (queryArg) => ({
          url: `/rooflines/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ['rooflines'],
      }),
      generateDesign: build.mutation({
        query: (queryArg) => ({
          url: `/designs/generate`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['renders'],
      }),
      getRender: build.query({
        query: (queryArg) => ({
          url: `/renders/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ['renders'],
      }),
      listDesigns: build.query({
        query: (queryArg) => ({
          url: `/designs`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
            propertyId: queryArg.propertyId,
            clientId: queryArg.clientId,
          },
        }),
        providesTags: ['designs'],
      }),
      createDesign: build.mutation({
        query: (queryArg) => ({
          url: `/designs`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['designs'],
      }),
      getDesign: build.query({
        query: (queryArg) => ({
          url: `/designs/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ['designs'],
      }),
      updateDesign: build.mutation({
        query: (queryArg) => ({
          url: `/designs/${encodeURIComponent(String(queryArg.id))}`,
          method: 'PATCH',
          body: queryArg.body,
        }),
        invalidatesTags: ['designs'],
      }),
      deleteDesign: build.mutation({
        query: (queryArg) => ({
          url: `/designs/${encodeURIComponent(String(queryArg.id))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['designs'],
      }),
      sendDesign: build.mutation({
        query: (queryArg) => ({
          url: `/designs/${encodeURIComponent(String(queryArg.id))}/send`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['designs'],
      }),
      revokeDesignLinks: build.mutation({
        query: (queryArg) => ({
          url: `/designs/${encodeURIComponent(String(queryArg.id))}/links`,
          method: 'DELETE',
        }),
        invalidatesTags: ['designs'],
      }),
      attachDesignVideo: build.mutation({
        query: (queryArg) => ({
          url: `/designs/${encodeURIComponent(String(queryArg.id))}/video`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['designs'],
      }),
      listProducts: build.query({
        query: (queryArg) => ({
          url: `/products`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ['products'],
      }),
      createProduct: build.mutation({
        query: (queryArg) => ({
          url: `/products`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['products'],
      }),
      updateProduct: build.mutation({
        query: (queryArg) => ({
          url: `/products/${encodeURIComponent(String(queryArg.id))}`,
          method: 'PATCH',
          body: queryArg.body,
        }),
        invalidatesTags: ['products'],
      }),
      deleteProduct: build.mutation({
        query: (queryArg) => ({
          url: `/products/${encodeURIComponent(String(queryArg.id))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['products'],
      }),
      listProjectTypes: build.query({
        query: (queryArg) => ({
          url: `/project-types`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ['projectTypes'],
      }),
      createProjectType: build.mutation({
        query: (queryArg) => ({
          url: `/project-types`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['projectTypes'],
      }),
      updateProjectType: build.mutation({
        query: (queryArg) => ({
          url: `/project-types/${encodeURIComponent(String(queryArg.id))}`,
          method: 'PATCH',
          body: queryArg.body,
        }),
        invalidatesTags: ['projectTypes'],
      }),
      deleteProjectType: build.mutation({
        query: (queryArg) => ({
          url: `/project-types/${encodeURIComponent(String(queryArg.id))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['projectTypes'],
      }),
      listProjects: build.query({
        query: (queryArg) => ({
          url: `/projects`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
            clientId: queryArg.clientId,
          },
        }),
        providesTags: ['projects'],
      }),
      createProject: build.mutation({
        query: (queryArg) => ({
          url: `/projects`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['projects'],
      }),
      listOpportunities: build.query({
        query: (queryArg) => ({
          url: `/opportunities`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
            clientId: queryArg.clientId,
            propertyId: queryArg.propertyId,
            stage: queryArg.stage,
            followUpDue: queryArg.followUpDue,
          },
        }),
        providesTags: ['opportunities'],
      }),
      getStageTotals: build.query({
        query: () => ({ url: `/opportunities/totals` }),
        providesTags: ['opportunities'],
      }),
      getOpportunity: build.query({
        query: (queryArg) => ({
          url: `/opportunities/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ['opportunities'],
      }),
      updateOpportunity: build.mutation({
        query: (queryArg) => ({
          url: `/opportunities/${encodeURIComponent(String(queryArg.id))}`,
          method: 'PATCH',
          body: queryArg.body,
        }),
        invalidatesTags: ['opportunities'],
      }),
      createLead: build.mutation({
        query: (queryArg) => ({
          url: `/leads`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['opportunities'],
      }),
      findLeadDuplicates: build.query({
        query: (queryArg) => ({
          url: `/leads/duplicates`,
          params: {
            name: queryArg.name,
            phone: queryArg.phone,
            email: queryArg.email,
            address: queryArg.address,
          },
        }),
        providesTags: ['opportunities'],
      }),
      moveOpportunity: build.mutation({
        query: (queryArg) => ({
          url: `/opportunities/${encodeURIComponent(String(queryArg.id))}/move`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['opportunities'],
      }),
      listJobs: build.query({
        query: (queryArg) => ({
          url: `/jobs`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
            clientId: queryArg.clientId,
            opportunityId: queryArg.opportunityId,
            date: queryArg.date,
            crewId: queryArg.crewId,
            fromDate: queryArg.fromDate,
            toDate: queryArg.toDate,
            unscheduled: queryArg.unscheduled,
          },
        }),
        providesTags: ['jobs'],
      }),
      createJob: build.mutation({
        query: (queryArg) => ({
          url: `/jobs`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['jobs'],
      }),
      checkBooking: build.query({
        query: (queryArg) => ({
          url: `/jobs/warnings`,
          params: {
            clientId: queryArg.clientId,
            propertyId: queryArg.propertyId,
            type: queryArg['type'],
            start: queryArg.start,
            end: queryArg.end,
            crewId: queryArg.crewId,
            earliestDate: queryArg.earliestDate,
            latestDate: queryArg.latestDate,
            jobId: queryArg.jobId,
            durationMinutes: queryArg.durationMinutes,
          },
        }),
        providesTags: ['jobs'],
      }),
      suggestJobDuration: build.query({
        query: (queryArg) => ({
          url: `/jobs/suggested-duration`,
          params: {
            type: queryArg['type'],
            jobId: queryArg.jobId,
            crewId: queryArg.crewId,
          },
        }),
        providesTags: ['jobs'],
      }),
      getJob: build.query({
        query: (queryArg) => ({
          url: `/jobs/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ['jobs'],
      }),
      updateJob: build.mutation({
        query: (queryArg) => ({
          url: `/jobs/${encodeURIComponent(String(queryArg.id))}`,
          method: 'PATCH',
          body: queryArg.body,
        }),
        invalidatesTags: ['jobs'],
      }),
      cancelJob: build.mutation({
        query: (queryArg) => ({
          url: `/jobs/${encodeURIComponent(String(queryArg.id))}/cancel`,
          method: 'POST',
        }),
        invalidatesTags: ['jobs'],
      }),
      restoreJob: build.mutation({
        query: (queryArg) => ({
          url: `/jobs/${encodeURIComponent(String(queryArg.id))}/restore`,
          method: 'POST',
        }),
        invalidatesTags: ['jobs'],
      }),
      listCrews: build.query({
        query: (queryArg) => ({
          url: `/crews`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ['crews'],
      }),
      createCrew: build.mutation({
        query: (queryArg) => ({
          url: `/crews`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['crews'],
      }),
      getCrew: build.query({
        query: (queryArg) => ({
          url: `/crews/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ['crews'],
      }),
      updateCrew: build.mutation({
        query: (queryArg) => ({
          url: `/crews/${encodeURIComponent(String(queryArg.id))}`,
          method: 'PATCH',
          body: queryArg.body,
        }),
        invalidatesTags: ['crews'],
      }),
      deleteCrew: build.mutation({
        query: (queryArg) => ({
          url: `/crews/${encodeURIComponent(String(queryArg.id))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['crews'],
      }),
      getCrewSchedule: build.query({
        query: () => ({ url: `/crew-schedule` }),
        providesTags: ['fieldwork'],
      }),
      getJobWork: build.query({
        query: (queryArg) => ({
          url: `/jobs/${encodeURIComponent(String(queryArg.id))}/work`,
        }),
        providesTags: ['fieldwork'],
      }),
      setSharedPhotos: build.mutation({
        query: (queryArg) => ({
          url: `/jobs/${encodeURIComponent(String(queryArg.id))}/shared-photos`,
          method: 'PUT',
          body: queryArg.body,
        }),
        invalidatesTags: ['fieldwork'],
      }),
      addJobNote: build.mutation({
        query: (queryArg) => ({
          url: `/job-notes`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['fieldwork'],
      }),
      addJobPhoto: build.mutation({
        query: (queryArg) => ({
          url: `/job-photos`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['fieldwork'],
      }),
      markJobDone: build.mutation({
        query: (queryArg) => ({
          url: `/job-completions`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['fieldwork'],
      }),
      listTimeEntries: build.query({
        query: (queryArg) => ({
          url: `/time-entries`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
            jobId: queryArg.jobId,
            userId: queryArg.userId,
            needsReview: queryArg.needsReview,
          },
        }),
        providesTags: ['timeEntries'],
      }),
      clockIn: build.mutation({
        query: (queryArg) => ({
          url: `/time-entries`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['timeEntries'],
      }),
      clockOut: build.mutation({
        query: (queryArg) => ({
          url: `/time-entries/${encodeURIComponent(String(queryArg.id))}/clock-out`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['timeEntries'],
      }),
      confirmPin: build.mutation({
        query: (queryArg) => ({
          url: `/time-entries/${encodeURIComponent(String(queryArg.id))}/confirm-pin`,
          method: 'POST',
        }),
        invalidatesTags: ['timeEntries'],
      }),
      getSchedule: build.query({
        query: (queryArg) => ({
          url: `/schedule`,
          params: {
            fromDate: queryArg.fromDate,
            toDate: queryArg.toDate,
          },
        }),
        providesTags: ['jobs'],
      }),
      listUnscheduledJobs: build.query({
        query: (queryArg) => ({
          url: `/schedule/unscheduled`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
            type: queryArg['type'],
            laterSeason: queryArg.laterSeason,
          },
        }),
        providesTags: ['jobs'],
      }),
      previewRainDay: build.query({
        query: (queryArg) => ({
          url: `/schedule/rain-day`,
          params: {
            date: queryArg.date,
            crewId: queryArg.crewId,
            toDate: queryArg.toDate,
          },
        }),
        providesTags: ['jobs'],
      }),
      previewBatch: build.query({
        query: (queryArg) => ({
          url: `/schedule/batch`,
          params: {
            jobIds: queryArg.jobIds,
            crewId: queryArg.crewId,
            date: queryArg.date,
          },
        }),
        providesTags: ['jobs'],
      }),
      applyMoves: build.mutation({
        query: (queryArg) => ({
          url: `/schedule/moves`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['jobs'],
      }),
      getRoute: build.query({
        query: (queryArg) => ({
          url: `/routes`,
          params: {
            date: queryArg.date,
            crewId: queryArg.crewId,
          },
        }),
        providesTags: ['jobs'],
      }),
      updateRoute: build.mutation({
        query: (queryArg) => ({
          url: `/routes`,
          method: 'PATCH',
          body: queryArg.body,
        }),
        invalidatesTags: ['jobs'],
      }),
      optimizeRoute: build.mutation({
        query: (queryArg) => ({
          url: `/routes/optimize`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['jobs'],
      }),
      getRouteOptimization: build.query({
        query: (queryArg) => ({
          url: `/routes/optimizations/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ['jobs'],
      }),
      createSeasonPlan: build.mutation({
        query: (queryArg) => ({
          url: `/season-plans`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['seasonPlans'],
      }),
      getSeasonPlan: build.query({
        query: (queryArg) => ({
          url: `/season-plans/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ['seasonPlans'],
      }),
      applySeasonPlan: build.mutation({
        query: (queryArg) => ({
          url: `/season-plans/${encodeURIComponent(String(queryArg.id))}/apply`,
          method: 'POST',
        }),
        invalidatesTags: ['seasonPlans'],
      }),
      getSeasonBoard: build.query({
        query: (queryArg) => ({
          url: `/seasons/board`,
          params: {
            season: queryArg.season,
          },
        }),
        providesTags: ['seasons'],
      }),
      listSeasonHomes: build.query({
        query: (queryArg) => ({
          url: `/seasons/homes`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
            season: queryArg.season,
            stage: queryArg.stage,
            search: queryArg.search,
          },
        }),
        providesTags: ['seasons'],
      }),
      previewRenewals: build.query({
        query: (queryArg) => ({
          url: `/renewals/preview`,
          params: {
            season: queryArg.season,
            priceChangePct: queryArg.priceChangePct,
            discountPct: queryArg.discountPct,
            discountDeadline: queryArg.discountDeadline,
          },
        }),
        providesTags: ['seasons'],
      }),
      sendRenewals: build.mutation({
        query: (queryArg) => ({
          url: `/renewals`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['seasons'],
      }),
      countRenewalReminders: build.query({
        query: (queryArg) => ({
          url: `/renewals/reminders`,
          params: {
            season: queryArg.season,
          },
        }),
        providesTags: ['seasons'],
      }),
      sendRenewalReminders: build.mutation({
        query: (queryArg) => ({
          url: `/renewals/reminders`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['seasons'],
      }),
      listEstimates: build.query({
        query: (queryArg) => ({
          url: `/estimates`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
            clientId: queryArg.clientId,
            opportunityId: queryArg.opportunityId,
            season: queryArg.season,
            search: queryArg.search,
            status: queryArg.status,
          },
        }),
        providesTags: ['estimates'],
      }),
      createEstimate: build.mutation({
        query: (queryArg) => ({
          url: `/estimates`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['estimates'],
      }),
      getEstimateCounts: build.query({
        query: () => ({ url: `/estimates/counts` }),
        providesTags: ['estimates'],
      }),
      getEstimate: build.query({
        query: (queryArg) => ({
          url: `/estimates/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ['estimates'],
      }),
      updateEstimate: build.mutation({
        query: (queryArg) => ({
          url: `/estimates/${encodeURIComponent(String(queryArg.id))}`,
          method: 'PATCH',
          body: queryArg.body,
        }),
        invalidatesTags: ['estimates'],
      }),
      deleteEstimate: build.mutation({
        query: (queryArg) => ({
          url: `/estimates/${encodeURIComponent(String(queryArg.id))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['estimates'],
      }),
      previewProposal: build.query({
        query: (queryArg) => ({
          url: `/estimates/${encodeURIComponent(String(queryArg.id))}/proposal`,
        }),
        providesTags: ['estimates'],
      }),
      sendProposal: build.mutation({
        query: (queryArg) => ({
          url: `/estimates/${encodeURIComponent(String(queryArg.id))}/send`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['estimates'],
      }),
      revokeProposalLinks: build.mutation({
        query: (queryArg) => ({
          url: `/estimates/${encodeURIComponent(String(queryArg.id))}/links`,
          method: 'DELETE',
        }),
        invalidatesTags: ['estimates'],
      }),
      listInvoices: build.query({
        query: (queryArg) => ({
          url: `/invoices`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
            clientId: queryArg.clientId,
            opportunityId: queryArg.opportunityId,
            season: queryArg.season,
            search: queryArg.search,
            estimateId: queryArg.estimateId,
            jobId: queryArg.jobId,
            status: queryArg.status,
          },
        }),
        providesTags: ['invoices'],
      }),
      createInvoice: build.mutation({
        query: (queryArg) => ({
          url: `/invoices`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['invoices'],
      }),
      getInvoiceCounts: build.query({
        query: (queryArg) => ({
          url: `/invoices/counts`,
          params: {
            clientId: queryArg.clientId,
          },
        }),
        providesTags: ['invoices'],
      }),
      createEstimateInvoice: build.mutation({
        query: (queryArg) => ({
          url: `/estimates/${encodeURIComponent(String(queryArg.id))}/invoice`,
          method: 'POST',
        }),
        invalidatesTags: ['invoices'],
      }),
      getInvoice: build.query({
        query: (queryArg) => ({
          url: `/invoices/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ['invoices'],
      }),
      updateInvoice: build.mutation({
        query: (queryArg) => ({
          url: `/invoices/${encodeURIComponent(String(queryArg.id))}`,
          method: 'PATCH',
          body: queryArg.body,
        }),
        invalidatesTags: ['invoices'],
      }),
      sendInvoice: build.mutation({
        query: (queryArg) => ({
          url: `/invoices/${encodeURIComponent(String(queryArg.id))}/send`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['invoices'],
      }),
      voidInvoice: build.mutation({
        query: (queryArg) => ({
          url: `/invoices/${encodeURIComponent(String(queryArg.id))}/void`,
          method: 'POST',
        }),
        invalidatesTags: ['invoices'],
      }),
      revokeInvoiceLinks: build.mutation({
        query: (queryArg) => ({
          url: `/invoices/${encodeURIComponent(String(queryArg.id))}/links`,
          method: 'DELETE',
        }),
        invalidatesTags: ['invoices'],
      }),
      listPayments: build.query({
        query: (queryArg) => ({
          url: `/payments`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
            clientId: queryArg.clientId,
            month: queryArg.month,
          },
        }),
        providesTags: ['payments'],
      }),
      listInvoicePayments: build.query({
        query: (queryArg) => ({
          url: `/invoices/${encodeURIComponent(String(queryArg.id))}/payments`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ['payments'],
      }),
      recordPayment: build.mutation({
        query: (queryArg) => ({
          url: `/invoices/${encodeURIComponent(String(queryArg.id))}/payments`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['payments'],
      }),
      reversePayment: build.mutation({
        query: (queryArg) => ({
          url: `/payments/${encodeURIComponent(String(queryArg.id))}/reverse`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['payments'],
      }),
      sendReceipt: build.mutation({
        query: (queryArg) => ({
          url: `/payments/${encodeURIComponent(String(queryArg.id))}/receipt`,
          method: 'POST',
        }),
        invalidatesTags: ['payments'],
      }),
      getCardAccount: build.query({
        query: () => ({ url: `/card-account` }),
        providesTags: ['company'],
      }),
      startCardOnboarding: build.mutation({
        query: () => ({ url: `/card-account/onboarding`, method: 'POST' }),
        invalidatesTags: ['company'],
      }),
      refreshCardAccount: build.mutation({
        query: () => ({ url: `/card-account/refresh`, method: 'POST' }),
        invalidatesTags: ['company'],
      }),
      listCardAttempts: build.query({
        query: (queryArg) => ({
          url: `/invoices/${encodeURIComponent(String(queryArg.id))}/card-attempts`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ['invoices'],
      }),
      refundPayment: build.mutation({
        query: (queryArg) => ({
          url: `/payments/${encodeURIComponent(String(queryArg.id))}/refund`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['payments'],
      }),
      getEstimatePdf: build.query({
        query: (queryArg) => ({
          url: `/estimates/${encodeURIComponent(String(queryArg.id))}/pdf`,
        }),
        providesTags: ['estimates'],
      }),
      getInvoicePdf: build.query({
        query: (queryArg) => ({
          url: `/invoices/${encodeURIComponent(String(queryArg.id))}/pdf`,
        }),
        providesTags: ['invoices'],
      }),
      getReceiptPdf: build.query({
        query: (queryArg) => ({
          url: `/payments/${encodeURIComponent(String(queryArg.id))}/pdf`,
        }),
        providesTags: ['payments'],
      }),
      getPortalCardPayment: build.query({
        query: (queryArg) => ({
          url: `/portal/invoices/${encodeURIComponent(String(queryArg.id))}/card-payment`,
        }),
        providesTags: ['portal'],
      }),
      createPortalCheckout: build.mutation({
        query: (queryArg) => ({
          url: `/portal/invoices/${encodeURIComponent(String(queryArg.id))}/checkouts`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['portal'],
      }),
      refreshPortalCheckout: build.mutation({
        query: (queryArg) => ({
          url: `/portal/invoices/${encodeURIComponent(String(queryArg.id))}/checkouts/refresh`,
          method: 'POST',
        }),
        invalidatesTags: ['portal'],
      }),
      getPortalEstimatePdf: build.query({
        query: (queryArg) => ({
          url: `/portal/estimates/${encodeURIComponent(String(queryArg.id))}/pdf`,
        }),
        providesTags: ['portal'],
      }),
      getPortalInvoicePdf: build.query({
        query: (queryArg) => ({
          url: `/portal/invoices/${encodeURIComponent(String(queryArg.id))}/pdf`,
        }),
        providesTags: ['portal'],
      }),
      getPortalReceiptPdf: build.query({
        query: (queryArg) => ({
          url: `/portal/invoices/${encodeURIComponent(String(queryArg.id))}/payments/${encodeURIComponent(String(queryArg.paymentId))}/pdf`,
        }),
        providesTags: ['portal'],
      }),
      getPortalLink: build.query({
        query: () => ({ url: `/portal/link` }),
        providesTags: ['portal'],
      }),
      getPortalHome: build.query({
        query: () => ({ url: `/portal/home` }),
        providesTags: ['portal'],
      }),
      listPortalEstimates: build.query({
        query: (queryArg) => ({
          url: `/portal/estimates`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ['portal'],
      }),
      getPortalEstimate: build.query({
        query: (queryArg) => ({
          url: `/portal/estimates/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ['portal'],
      }),
      viewPortalEstimate: build.mutation({
        query: (queryArg) => ({
          url: `/portal/estimates/${encodeURIComponent(String(queryArg.id))}/view`,
          method: 'POST',
        }),
        invalidatesTags: ['portal'],
      }),
      approvePortalEstimate: build.mutation({
        query: (queryArg) => ({
          url: `/portal/estimates/${encodeURIComponent(String(queryArg.id))}/approve`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['portal'],
      }),
      declinePortalEstimate: build.mutation({
        query: (queryArg) => ({
          url: `/portal/estimates/${encodeURIComponent(String(queryArg.id))}/decline`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['portal'],
      }),
      createPortalInvoice: build.mutation({
        query: (queryArg) => ({
          url: `/portal/estimates/${encodeURIComponent(String(queryArg.id))}/invoice`,
          method: 'POST',
        }),
        invalidatesTags: ['portal'],
      }),
      listPortalInvoices: build.query({
        query: (queryArg) => ({
          url: `/portal/invoices`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ['portal'],
      }),
      getPortalInvoice: build.query({
        query: (queryArg) => ({
          url: `/portal/invoices/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ['portal'],
      }),
      listThreads: build.query({
        query: (queryArg) => ({
          url: `/threads`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
            unread: queryArg.unread,
            search: queryArg.search,
          },
        }),
        providesTags: ['messages'],
      }),
      listMessages: build.query({
        query: (queryArg) => ({
          url: `/messages`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
            clientId: queryArg.clientId,
            changeRequestEstimateId: queryArg.changeRequestEstimateId,
          },
        }),
        providesTags: ['messages'],
      }),
      sendMessage: build.mutation({
        query: (queryArg) => ({
          url: `/messages`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['messages'],
      }),
      countMessages: build.query({
        query: () => ({ url: `/messages/counts` }),
        providesTags: ['messages'],
      }),
      markMessagesRead: build.mutation({
        query: (queryArg) => ({
          url: `/clients/${encodeURIComponent(String(queryArg.id))}/messages/read`,
          method: 'POST',
        }),
        invalidatesTags: ['messages'],
      }),
      listPortalMessages: build.query({
        query: (queryArg) => ({
          url: `/portal/messages`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ['messages'],
      }),
      sendPortalMessage: build.mutation({
        query: (queryArg) => ({
          url: `/portal/messages`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['messages'],
      }),
      countPortalMessages: build.query({
        query: () => ({ url: `/portal/messages/counts` }),
        providesTags: ['messages'],
      }),
      markPortalMessagesRead: build.mutation({
        query: () => ({ url: `/portal/messages/read`, method: 'POST' }),
        invalidatesTags: ['messages'],
      }),
      requestPortalChange: build.mutation({
        query: (queryArg) => ({
          url: `/portal/estimates/${encodeURIComponent(String(queryArg.id))}/change-requests`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['messages'],
      }),
      listPortalProperties: build.query({
        query: () => ({ url: `/portal/properties` }),
        providesTags: ['messages'],
      }),
      reportPortalProblem: build.mutation({
        query: (queryArg) => ({
          url: `/portal/problems`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['messages'],
      }),
      listNotifications: build.query({
        query: (queryArg) => ({
          url: `/notifications`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
            unread: queryArg.unread,
          },
        }),
        providesTags: ['notifications'],
      }),
      countNotifications: build.query({
        query: () => ({ url: `/notifications/counts` }),
        providesTags: ['notifications'],
      }),
      markAllNotificationsRead: build.mutation({
        query: () => ({ url: `/notifications/read`, method: 'POST' }),
        invalidatesTags: ['notifications'],
      }),
      getNotification: build.query({
        query: (queryArg) => ({
          url: `/notifications/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ['notifications'],
      }),
      markNotificationRead: build.mutation({
        query: (queryArg) => ({
          url: `/notifications/${encodeURIComponent(String(queryArg.id))}/read`,
          method: 'POST',
        }),
        invalidatesTags: ['notifications'],
      }),
      getPortalDesign: build.query({
        query: (queryArg) => ({
          url: `/portal/designs/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ['portal'],
      }),
      approvePortalDesign: build.mutation({
        query: (queryArg) => ({
          url: `/portal/designs/${encodeURIComponent(String(queryArg.id))}/approve`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['portal'],
      }),
      listInventoryItems: build.query({
        query: (queryArg) => ({
          url: `/inventory/items`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
            search: queryArg.search,
            lowStock: queryArg.lowStock,
            locationId: queryArg.locationId,
          },
        }),
        providesTags: ['inventory'],
      }),
      createInventoryItem: build.mutation({
        query: (queryArg) => ({
          url: `/inventory/items`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['inventory'],
      }),
      getInventoryItem: build.query({
        query: (queryArg) => ({
          url: `/inventory/items/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ['inventory'],
      }),
      updateInventoryItem: build.mutation({
        query: (queryArg) => ({
          url: `/inventory/items/${encodeURIComponent(String(queryArg.id))}`,
          method: 'PATCH',
          body: queryArg.body,
        }),
        invalidatesTags: ['inventory'],
      }),
      archiveInventoryItem: build.mutation({
        query: (queryArg) => ({
          url: `/inventory/items/${encodeURIComponent(String(queryArg.id))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['inventory'],
      }),
      listLocations: build.query({
        query: (queryArg) => ({
          url: `/inventory/locations`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ['inventory'],
      }),
      createLocation: build.mutation({
        query: (queryArg) => ({
          url: `/inventory/locations`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['inventory'],
      }),
      updateLocation: build.mutation({
        query: (queryArg) => ({
          url: `/inventory/locations/${encodeURIComponent(String(queryArg.id))}`,
          method: 'PATCH',
          body: queryArg.body,
        }),
        invalidatesTags: ['inventory'],
      }),
      archiveLocation: build.mutation({
        query: (queryArg) => ({
          url: `/inventory/locations/${encodeURIComponent(String(queryArg.id))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['inventory'],
      }),
      recordReceipt: build.mutation({
        query: (queryArg) => ({
          url: `/inventory/receipts`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['inventory'],
      }),
      recordTransfer: build.mutation({
        query: (queryArg) => ({
          url: `/inventory/transfers`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['inventory'],
      }),
      recordAdjustment: build.mutation({
        query: (queryArg) => ({
          url: `/inventory/adjustments`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['inventory'],
      }),
      recordUsage: build.mutation({
        query: (queryArg) => ({
          url: `/inventory/usages`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['inventory'],
      }),
      listMovements: build.query({
        query: (queryArg) => ({
          url: `/inventory/movements`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
            itemId: queryArg.itemId,
            jobId: queryArg.jobId,
            needsReview: queryArg.needsReview,
          },
        }),
        providesTags: ['inventory'],
      }),
      reviewMovement: build.mutation({
        query: (queryArg) => ({
          url: `/inventory/movements/${encodeURIComponent(String(queryArg.id))}/review`,
          method: 'POST',
        }),
        invalidatesTags: ['inventory'],
      }),
      getInventoryDemand: build.query({
        query: () => ({ url: `/inventory/demand` }),
        providesTags: ['inventory'],
      }),
      getCrewStock: build.query({
        query: () => ({ url: `/inventory/crew-stock` }),
        providesTags: ['inventory'],
      }),
      getInstallation: build.query({
        query: (queryArg) => ({
          url: `/properties/${encodeURIComponent(String(queryArg.id))}/installation`,
        }),
        providesTags: ['installations'],
      }),
      updateInstallation: build.mutation({
        query: (queryArg) => ({
          url: `/properties/${encodeURIComponent(String(queryArg.id))}/installation`,
          method: 'PATCH',
          body: queryArg.body,
        }),
        invalidatesTags: ['installations'],
      }),
      getCrewInstallations: build.query({
        query: () => ({ url: `/crew-installations` }),
        providesTags: ['installations'],
      }),
      recordInstallationEdit: build.mutation({
        query: (queryArg) => ({
          url: `/installation-edits`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['installations'],
      }),
      listStorageBins: build.query({
        query: (queryArg) => ({
          url: `/storage-bins`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
            search: queryArg.search,
            propertyId: queryArg.propertyId,
            filter: queryArg.filter,
          },
        }),
        providesTags: ['storageBins'],
      }),
      createStorageBin: build.mutation({
        query: (queryArg) => ({
          url: `/storage-bins`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['storageBins'],
      }),
      getStorageBinCounts: build.query({
        query: (queryArg) => ({
          url: `/storage-bins/counts`,
          params: {
            search: queryArg.search,
          },
        }),
        providesTags: ['storageBins'],
      }),
      getBinLabelsPdf: build.query({
        query: (queryArg) => ({
          url: `/storage-bins/labels`,
          params: {
            search: queryArg.search,
            propertyId: queryArg.propertyId,
            filter: queryArg.filter,
            binId: queryArg.binId,
            offset: queryArg.offset,
            startPosition: queryArg.startPosition,
          },
        }),
        providesTags: ['storageBins'],
      }),
      getStorageBin: build.query({
        query: (queryArg) => ({
          url: `/storage-bins/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ['storageBins'],
      }),
      updateStorageBin: build.mutation({
        query: (queryArg) => ({
          url: `/storage-bins/${encodeURIComponent(String(queryArg.id))}`,
          method: 'PATCH',
          body: queryArg.body,
        }),
        invalidatesTags: ['storageBins'],
      }),
      deleteStorageBin: build.mutation({
        query: (queryArg) => ({
          url: `/storage-bins/${encodeURIComponent(String(queryArg.id))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['storageBins'],
      }),
      listBinMovements: build.query({
        query: (queryArg) => ({
          url: `/storage-bins/${encodeURIComponent(String(queryArg.id))}/movements`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ['storageBins'],
      }),
      recordBinMovement: build.mutation({
        query: (queryArg) => ({
          url: `/bin-movements`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['storageBins'],
      }),
      exportClients: build.query({
        query: () => ({ url: `/exports/clients.csv` }),
        providesTags: ['exports'],
      }),
      exportInvoiceLines: build.query({
        query: (queryArg) => ({
          url: `/exports/invoice-lines.csv`,
          params: {
            fromDate: queryArg.fromDate,
            toDate: queryArg.toDate,
          },
        }),
        providesTags: ['exports'],
      }),
      exportPayments: build.query({
        query: (queryArg) => ({
          url: `/exports/payments.csv`,
          params: {
            fromDate: queryArg.fromDate,
            toDate: queryArg.toDate,
          },
        }),
        providesTags: ['exports'],
      }),
      exportTax: build.query({
        query: (queryArg) => ({
          url: `/exports/tax.csv`,
          params: {
            fromDate: queryArg.fromDate,
            toDate: queryArg.toDate,
          },
        }),
        providesTags: ['exports'],
      }),
      listExportArchives: build.query({
        query: () => ({ url: `/exports/archives` }),
        providesTags: ['exports'],
      }),
      requestExportArchive: build.mutation({
        query: () => ({ url: `/exports/archives`, method: 'POST' }),
        invalidatesTags: ['exports'],
      }),
      getExportArchive: build.query({
        query: (queryArg) => ({
          url: `/exports/archives/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ['exports'],
      }),
      createExportArchiveLink: build.mutation({
        query: (queryArg) => ({
          url: `/exports/archives/${encodeURIComponent(String(queryArg.id))}/link`,
          method: 'POST',
        }),
        invalidatesTags: ['exports'],
      }),
      getExportArchiveFile: build.query({
        query: (queryArg) => ({
          url: `/exports/archives/${encodeURIComponent(String(queryArg.id))}/file`,
          params: {
            userId: queryArg.userId,
            expires: queryArg.expires,
            signature: queryArg.signature,
          },
        }),
        providesTags: ['exports'],
      }),
      getTimesheet: build.query({
        query: (queryArg) => ({
          url: `/timesheets`,
          params: {
            date: queryArg.date,
          },
        }),
        providesTags: ['timeEntries'],
      }),
      exportTimesheet: build.query({
        query: (queryArg) => ({
          url: `/timesheets/csv`,
          params: {
            date: queryArg.date,
          },
        }),
        providesTags: ['timeEntries'],
      }),
      listTimeReviews: build.query({
        query: (queryArg) => ({
          url: `/timesheets/reviews`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ['timeEntries'],
      }),
      addTimesheetEntry: build.mutation({
        query: (queryArg) => ({
          url: `/timesheets/entries`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['timeEntries'],
      }),
      getTimesheetEntry: build.query({
        query: (queryArg) => ({
          url: `/timesheets/entries/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ['timeEntries'],
      }),
      correctTimeEntry: build.mutation({
        query: (queryArg) => ({
          url: `/timesheets/entries/${encodeURIComponent(String(queryArg.id))}/corrections`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['timeEntries'],
      }),
      approveTimeEntry: build.mutation({
        query: (queryArg) => ({
          url: `/timesheets/entries/${encodeURIComponent(String(queryArg.id))}/approve`,
          method: 'POST',
        }),
        invalidatesTags: ['timeEntries'],
      }),
      getDashboard: build.query({
        query: () => ({ url: `/dashboard` }),
        providesTags: ['dashboard'],
      }),
      getRevenueReport: build.query({
        query: (queryArg) => ({
          url: `/reports/revenue`,
          params: {
            fromDate: queryArg.fromDate,
            toDate: queryArg.toDate,
          },
        }),
        providesTags: ['reports'],
      }),
      listRevenueRecords: build.query({
        query: (queryArg) => ({
          url: `/reports/revenue/records`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
            fromDate: queryArg.fromDate,
            toDate: queryArg.toDate,
            method: queryArg.method,
            isReturned: queryArg.isReturned,
          },
        }),
        providesTags: ['reports'],
      }),
      getAgingReport: build.query({
        query: (queryArg) => ({
          url: `/reports/aging`,
          params: {
            fromDate: queryArg.fromDate,
            toDate: queryArg.toDate,
          },
        }),
        providesTags: ['reports'],
      }),
      listAgingRecords: build.query({
        query: (queryArg) => ({
          url: `/reports/aging/records`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
            fromDate: queryArg.fromDate,
            toDate: queryArg.toDate,
            bucket: queryArg.bucket,
          },
        }),
        providesTags: ['reports'],
      }),
      getSalesTaxReport: build.query({
        query: (queryArg) => ({
          url: `/reports/sales-tax`,
          params: {
            fromDate: queryArg.fromDate,
            toDate: queryArg.toDate,
          },
        }),
        providesTags: ['reports'],
      }),
      listSalesTaxRecords: build.query({
        query: (queryArg) => ({
          url: `/reports/sales-tax/records`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
            fromDate: queryArg.fromDate,
            toDate: queryArg.toDate,
            taxRate: queryArg.taxRate,
          },
        }),
        providesTags: ['reports'],
      }),
      getWinRateReport: build.query({
        query: (queryArg) => ({
          url: `/reports/win-rate`,
          params: {
            fromDate: queryArg.fromDate,
            toDate: queryArg.toDate,
          },
        }),
        providesTags: ['reports'],
      }),
      listWinRateRecords: build.query({
        query: (queryArg) => ({
          url: `/reports/win-rate/records`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
            fromDate: queryArg.fromDate,
            toDate: queryArg.toDate,
            leadSource: queryArg.leadSource,
            outcome: queryArg.outcome,
          },
        }),
        providesTags: ['reports'],
      }),
      getCrewHoursReport: build.query({
        query: (queryArg) => ({
          url: `/reports/crew-hours`,
          params: {
            fromDate: queryArg.fromDate,
            toDate: queryArg.toDate,
          },
        }),
        providesTags: ['reports'],
      }),
      listCrewHoursRecords: build.query({
        query: (queryArg) => ({
          url: `/reports/crew-hours/records`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
            fromDate: queryArg.fromDate,
            toDate: queryArg.toDate,
            crewId: queryArg.crewId,
            isTimed: queryArg.isTimed,
          },
        }),
        providesTags: ['reports'],
      }),
      exportReport: build.query({
        query: (queryArg) => ({
          url: `/reports/csv`,
          params: {
            fromDate: queryArg.fromDate,
            toDate: queryArg.toDate,
            report: queryArg.report,
          },
        }),
        providesTags: ['reports'],
      }),
      searchRecords: build.query({
        query: (queryArg) => ({
          url: `/search`,
          params: {
            text: queryArg.text,
          },
        }),
        providesTags: ['search'],
      }),
      getAssistant: build.query({
        query: () => ({ url: `/assistant` }),
        providesTags: ['company'],
      }),
      askAssistant: build.mutation({
        query: (queryArg) => ({
          url: `/assistant`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['assistant'],
      }),
      listActivities: build.query({
        query: (queryArg) => ({
          url: `/timeline`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
            clientId: queryArg.clientId,
            kind: queryArg.kind,
          },
        }),
        providesTags: ['timeline'],
      }),
      createNote: build.mutation({
        query: (queryArg) => ({
          url: `/timeline/notes`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['timeline'],
      }),
      updateNote: build.mutation({
        query: (queryArg) => ({
          url: `/timeline/notes/${encodeURIComponent(String(queryArg.id))}`,
          method: 'PATCH',
          body: queryArg.body,
        }),
        invalidatesTags: ['timeline'],
      }),
      deleteNote: build.mutation({
        query: (queryArg) => ({
          url: `/timeline/notes/${encodeURIComponent(String(queryArg.id))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['timeline'],
      }),
    }),
    overrideExisting: false,
  });
export { injectedRtkApi as api };
export const {
  useGetHealthQuery,
  useRequestCodeMutation,
  useVerifyCodeMutation,
  useGetProfileQuery,
  useSwitchAccountMutation,
  useSignOutMutation,
  useGetCompanyQuery,
  useUpdateCompanyMutation,
  useListTimeZonesQuery,
  useGetCompanyLogoQuery,
  useListUsersQuery,
  useCreateUserMutation,
  useUpdateUserMutation,
  useDeleteOwnSignInMutation,
  useUploadMediaMutation,
  useGetMediaFileQuery,
  useListClientsQuery,
  useCreateClientMutation,
  useGetClientCountsQuery,
  useGetClientQuery,
  useUpdateClientMutation,
  useDeleteClientMutation,
  useListPropertiesQuery,
  useCreatePropertyMutation,
  useGetPropertyCountsQuery,
  useGetPropertyQuery,
  useUpdatePropertyMutation,
  useDeletePropertyMutation,
  useAddPropertyPhotoMutation,
  useCreateImportMutation,
  useGetImportQuery,
  useUpdateImportMutation,
  useListImportEntriesQuery,
  useCommitImportMutation,
  useListMeasurementsQuery,
  useCreateMeasurementMutation,
  useGetMeasurementQuery,
  useUpdateMeasurementMutation,
  useDeleteMeasurementMutation,
  useSuggestRooflinesMutation,
  useSnapRooflineMutation,
  useGetRooflineSearchQuery,
  useGenerateDesignMutation,
  useGetRenderQuery,
  useListDesignsQuery,
  useCreateDesignMutation,
  useGetDesignQuery,
  useUpdateDesignMutation,
  useDeleteDesignMutation,
  useSendDesignMutation,
  useRevokeDesignLinksMutation,
  useAttachDesignVideoMutation,
  useListProductsQuery,
  useCreateProductMutation,
  useUpdateProductMutation,
  useDeleteProductMutation,
  useListProjectTypesQuery,
  useCreateProjectTypeMutation,
  useUpdateProjectTypeMutation,
  useDeleteProjectTypeMutation,
  useListProjectsQuery,
  useCreateProjectMutation,
  useListOpportunitiesQuery,
  useGetStageTotalsQuery,
  useGetOpportunityQuery,
  useUpdateOpportunityMutation,
  useCreateLeadMutation,
  useFindLeadDuplicatesQuery,
  useMoveOpportunityMutation,
  useListJobsQuery,
  useCreateJobMutation,
  useCheckBookingQuery,
  useSuggestJobDurationQuery,
  useGetJobQuery,
  useUpdateJobMutation,
  useCancelJobMutation,
  useRestoreJobMutation,
  useListCrewsQuery,
  useCreateCrewMutation,
  useGetCrewQuery,
  useUpdateCrewMutation,
  useDeleteCrewMutation,
  useGetCrewScheduleQuery,
  useGetJobWorkQuery,
  useSetSharedPhotosMutation,
  useAddJobNoteMutation,
  useAddJobPhotoMutation,
  useMarkJobDoneMutation,
  useListTimeEntriesQuery,
  useClockInMutation,
  useClockOutMutation,
  useConfirmPinMutation,
  useGetScheduleQuery,
  useListUnscheduledJobsQuery,
  usePreviewRainDayQuery,
  usePreviewBatchQuery,
  useApplyMovesMutation,
  useGetRouteQuery,
  useUpdateRouteMutation,
  useOptimizeRouteMutation,
  useGetRouteOptimizationQuery,
  useCreateSeasonPlanMutation,
  useGetSeasonPlanQuery,
  useApplySeasonPlanMutation,
  useGetSeasonBoardQuery,
  useListSeasonHomesQuery,
  usePreviewRenewalsQuery,
  useSendRenewalsMutation,
  useCountRenewalRemindersQuery,
  useSendRenewalRemindersMutation,
  useListEstimatesQuery,
  useCreateEstimateMutation,
  useGetEstimateCountsQuery,
  useGetEstimateQuery,
  useUpdateEstimateMutation,
  useDeleteEstimateMutation,
  usePreviewProposalQuery,
  useSendProposalMutation,
  useRevokeProposalLinksMutation,
  useListInvoicesQuery,
  useCreateInvoiceMutation,
  useGetInvoiceCountsQuery,
  useCreateEstimateInvoiceMutation,
  useGetInvoiceQuery,
  useUpdateInvoiceMutation,
  useSendInvoiceMutation,
  useVoidInvoiceMutation,
  useRevokeInvoiceLinksMutation,
  useListPaymentsQuery,
  useListInvoicePaymentsQuery,
  useRecordPaymentMutation,
  useReversePaymentMutation,
  useSendReceiptMutation,
  useGetCardAccountQuery,
  useStartCardOnboardingMutation,
  useRefreshCardAccountMutation,
  useListCardAttemptsQuery,
  useRefundPaymentMutation,
  useGetEstimatePdfQuery,
  useGetInvoicePdfQuery,
  useGetReceiptPdfQuery,
  useGetPortalCardPaymentQuery,
  useCreatePortalCheckoutMutation,
  useRefreshPortalCheckoutMutation,
  useGetPortalEstimatePdfQuery,
  useGetPortalInvoicePdfQuery,
  useGetPortalReceiptPdfQuery,
  useGetPortalLinkQuery,
  useGetPortalHomeQuery,
  useListPortalEstimatesQuery,
  useGetPortalEstimateQuery,
  useViewPortalEstimateMutation,
  useApprovePortalEstimateMutation,
  useDeclinePortalEstimateMutation,
  useCreatePortalInvoiceMutation,
  useListPortalInvoicesQuery,
  useGetPortalInvoiceQuery,
  useListThreadsQuery,
  useListMessagesQuery,
  useSendMessageMutation,
  useCountMessagesQuery,
  useMarkMessagesReadMutation,
  useListPortalMessagesQuery,
  useSendPortalMessageMutation,
  useCountPortalMessagesQuery,
  useMarkPortalMessagesReadMutation,
  useRequestPortalChangeMutation,
  useListPortalPropertiesQuery,
  useReportPortalProblemMutation,
  useListNotificationsQuery,
  useCountNotificationsQuery,
  useMarkAllNotificationsReadMutation,
  useGetNotificationQuery,
  useMarkNotificationReadMutation,
  useGetPortalDesignQuery,
  useApprovePortalDesignMutation,
  useListInventoryItemsQuery,
  useCreateInventoryItemMutation,
  useGetInventoryItemQuery,
  useUpdateInventoryItemMutation,
  useArchiveInventoryItemMutation,
  useListLocationsQuery,
  useCreateLocationMutation,
  useUpdateLocationMutation,
  useArchiveLocationMutation,
  useRecordReceiptMutation,
  useRecordTransferMutation,
  useRecordAdjustmentMutation,
  useRecordUsageMutation,
  useListMovementsQuery,
  useReviewMovementMutation,
  useGetInventoryDemandQuery,
  useGetCrewStockQuery,
  useGetInstallationQuery,
  useUpdateInstallationMutation,
  useGetCrewInstallationsQuery,
  useRecordInstallationEditMutation,
  useListStorageBinsQuery,
  useCreateStorageBinMutation,
  useGetStorageBinCountsQuery,
  useGetBinLabelsPdfQuery,
  useGetStorageBinQuery,
  useUpdateStorageBinMutation,
  useDeleteStorageBinMutation,
  useListBinMovementsQuery,
  useRecordBinMovementMutation,
  useExportClientsQuery,
  useExportInvoiceLinesQuery,
  useExportPaymentsQuery,
  useExportTaxQuery,
  useListExportArchivesQuery,
  useRequestExportArchiveMutation,
  useGetExportArchiveQuery,
  useCreateExportArchiveLinkMutation,
  useGetExportArchiveFileQuery,
  useGetTimesheetQuery,
  useExportTimesheetQuery,
  useListTimeReviewsQuery,
  useAddTimesheetEntryMutation,
  useGetTimesheetEntryQuery,
  useCorrectTimeEntryMutation,
  useApproveTimeEntryMutation,
  useGetDashboardQuery,
  useGetRevenueReportQuery,
  useListRevenueRecordsQuery,
  useGetAgingReportQuery,
  useListAgingRecordsQuery,
  useGetSalesTaxReportQuery,
  useListSalesTaxRecordsQuery,
  useGetWinRateReportQuery,
  useListWinRateRecordsQuery,
  useGetCrewHoursReportQuery,
  useListCrewHoursRecordsQuery,
  useExportReportQuery,
  useSearchRecordsQuery,
  useGetAssistantQuery,
  useAskAssistantMutation,
  useListActivitiesQuery,
  useCreateNoteMutation,
  useUpdateNoteMutation,
  useDeleteNoteMutation,
} = injectedRtkApi;
