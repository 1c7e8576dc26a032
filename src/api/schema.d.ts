// Generated from server/openapi.json by `npm run generate:api`. Do not edit.
export interface paths {
  '/health': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get Health */
    get: operations['get_health'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/auth/request': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Request Code */
    post: operations['request_code'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/auth/verify': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Verify Code */
    post: operations['verify_code'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/auth/me': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get Profile */
    get: operations['get_profile'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/auth/switch': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /**
     * Switch Account
     * @description Start a session for another account of the same address.
     *
     *     The current session stays valid until it is signed out, so a lost response signs nobody out.
     */
    post: operations['switch_account'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/auth/sign-out': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Sign Out */
    post: operations['sign_out'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/company': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get Company */
    get: operations['get_company'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    /** Update Company */
    patch: operations['update_company'];
    trace?: never;
  };
  '/company/time-zones': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List Time Zones */
    get: operations['list_time_zones'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/company/logos/{key}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /**
     * Get Company Logo
     * @description Serve a company's current logo to anyone, since emails outlive signed URLs.
     */
    get: operations['get_company_logo'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/users': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List Users */
    get: operations['list_users'];
    put?: never;
    /** Create User */
    post: operations['create_user'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/users/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    /**
     * Update User
     * @description Change a member. A new role or a deactivation ends their sessions and sockets.
     */
    patch: operations['update_user'];
    trace?: never;
  };
  '/users/me': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    post?: never;
    /** Delete Own Sign In */
    delete: operations['delete_own_sign_in'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/media': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /**
     * Upload Media
     * @description Store a video or a photo without its metadata. `gps` holds the photo's GPS tag.
     */
    post: operations['upload_media'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/media/{key}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /**
     * Get Media File
     * @description Serve a file, or a range of it, to the holder of a session token or of a signed URL.
     */
    get: operations['get_media_file'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/clients': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List Clients */
    get: operations['list_clients'];
    put?: never;
    /** Create Client */
    post: operations['create_client'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/clients/counts': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get Client Counts */
    get: operations['get_client_counts'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/clients/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get Client */
    get: operations['get_client'];
    put?: never;
    post?: never;
    /** Delete Client */
    delete: operations['delete_client'];
    options?: never;
    head?: never;
    /** Update Client */
    patch: operations['update_client'];
    trace?: never;
  };
  '/properties': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List Properties */
    get: operations['list_properties'];
    put?: never;
    /** Create Property */
    post: operations['create_property'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/properties/counts': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get Property Counts */
    get: operations['get_property_counts'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/properties/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get Property */
    get: operations['get_property'];
    put?: never;
    post?: never;
    /** Delete Property */
    delete: operations['delete_property'];
    options?: never;
    head?: never;
    /** Update Property */
    patch: operations['update_property'];
    trace?: never;
  };
  '/properties/{id}/photos': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Add Property Photo */
    post: operations['add_property_photo'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/imports/clients': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /**
     * Create Import
     * @description Start the preview of a CSV, TSV or XLSX client list. No client is added yet.
     */
    post: operations['create_import'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/imports/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get Import */
    get: operations['get_import'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    /**
     * Update Import
     * @description Correct the fields of columns, and start the preview again.
     */
    patch: operations['update_import'];
    trace?: never;
  };
  '/imports/{id}/entries': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List Import Entries */
    get: operations['list_import_entries'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/imports/{id}/commit': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /**
     * Commit Import
     * @description Add the preview's new clients, all or none. Repeating the request adds nothing.
     */
    post: operations['commit_import'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/measurements': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List Measurements */
    get: operations['list_measurements'];
    put?: never;
    /**
     * Create Measurement
     * @description Save a measurement, and add its photo to the property if it is not there yet.
     */
    post: operations['create_measurement'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/measurements/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get Measurement */
    get: operations['get_measurement'];
    put?: never;
    post?: never;
    /** Delete Measurement */
    delete: operations['delete_measurement'];
    options?: never;
    head?: never;
    /** Update Measurement */
    patch: operations['update_measurement'];
    trace?: never;
  };
  '/rooflines/suggest': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /**
     * Suggest Rooflines
     * @description Start looking for rooflines. A photo that shows no roof is ready with no lines.
     */
    post: operations['suggest_rooflines'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/rooflines/snap': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /**
     * Snap Roofline
     * @description Start moving a segment onto the edge next to it. With no such edge, it stays as it is.
     */
    post: operations['snap_roofline'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/rooflines/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get Roofline Search */
    get: operations['get_roofline_search'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/designs/generate': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /**
     * Generate Design
     * @description Start rendering a mockup. With nothing to light, the suggested rooflines are lit.
     */
    post: operations['generate_design'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/renders/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get Render */
    get: operations['get_render'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/designs': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List Designs */
    get: operations['list_designs'];
    put?: never;
    /**
     * Create Design
     * @description Save a ready render, and add its photo to the property if it is not there yet.
     */
    post: operations['create_design'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/designs/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get Design */
    get: operations['get_design'];
    put?: never;
    post?: never;
    /** Delete Design */
    delete: operations['delete_design'];
    options?: never;
    head?: never;
    /** Update Design */
    patch: operations['update_design'];
    trace?: never;
  };
  '/designs/{id}/send': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Send Design */
    post: operations['send_design'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/designs/{id}/links': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    post?: never;
    /** Revoke Design Links */
    delete: operations['revoke_design_links'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/designs/{id}/video': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Attach Design Video */
    post: operations['attach_design_video'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/products': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List Products */
    get: operations['list_products'];
    put?: never;
    /** Create Product */
    post: operations['create_product'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/products/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    post?: never;
    /** Delete Product */
    delete: operations['delete_product'];
    options?: never;
    head?: never;
    /** Update Product */
    patch: operations['update_product'];
    trace?: never;
  };
  '/project-types': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List Project Types */
    get: operations['list_project_types'];
    put?: never;
    /** Create Project Type */
    post: operations['create_project_type'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/project-types/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    post?: never;
    /** Delete Project Type */
    delete: operations['delete_project_type'];
    options?: never;
    head?: never;
    /** Update Project Type */
    patch: operations['update_project_type'];
    trace?: never;
  };
  '/projects': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List Projects */
    get: operations['list_projects'];
    put?: never;
    /** Create Project */
    post: operations['create_project'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/opportunities': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List Opportunities */
    get: operations['list_opportunities'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/opportunities/totals': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get Stage Totals */
    get: operations['get_stage_totals'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/opportunities/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get Opportunity */
    get: operations['get_opportunity'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    /** Update Opportunity */
    patch: operations['update_opportunity'];
    trace?: never;
  };
  '/leads': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /**
     * Create Lead
     * @description Create a client, their property and an opportunity in one step.
     */
    post: operations['create_lead'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/leads/duplicates': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /**
     * Find Lead Duplicates
     * @description Return up to three clients with the same phone, email, street address or name.
     */
    get: operations['find_lead_duplicates'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/opportunities/{id}/move': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Move Opportunity */
    post: operations['move_opportunity'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/jobs': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /**
     * List Jobs
     * @description List jobs by start time, unscheduled ones last, or with `date` in route order.
     *
     *     Crew members get their assigned jobs.
     */
    get: operations['list_jobs'];
    put?: never;
    /**
     * Create Job
     * @description Create a job. Conflicts do not block it; they are returned as `warnings`.
     */
    post: operations['create_job'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/jobs/warnings': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /**
     * Check Booking
     * @description Return the warnings that saving a job with these values would give.
     */
    get: operations['check_booking'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/jobs/suggested-duration': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Suggest Job Duration */
    get: operations['suggest_job_duration'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/jobs/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get Job */
    get: operations['get_job'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    /**
     * Update Job
     * @description Edit or move a job. A null `start` and `end` return it to the Unscheduled list.
     */
    patch: operations['update_job'];
    trace?: never;
  };
  '/jobs/{id}/cancel': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Cancel Job */
    post: operations['cancel_job'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/jobs/{id}/restore': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Restore Job */
    post: operations['restore_job'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/crews': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List Crews */
    get: operations['list_crews'];
    put?: never;
    /** Create Crew */
    post: operations['create_crew'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/crews/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get Crew */
    get: operations['get_crew'];
    put?: never;
    post?: never;
    /**
     * Delete Crew
     * @description Remove a crew. Its open jobs keep their times and have no crew.
     */
    delete: operations['delete_crew'];
    options?: never;
    head?: never;
    /** Update Crew */
    patch: operations['update_crew'];
    trace?: never;
  };
  '/crew-schedule': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /**
     * Get Crew Schedule
     * @description Return the caller's jobs of the next 14 days and their unfinished ones, with the work.
     */
    get: operations['get_crew_schedule'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/jobs/{id}/work': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get Job Work */
    get: operations['get_job_work'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/jobs/{id}/shared-photos': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    /**
     * Set Shared Photos
     * @description Choose which of the job's photos the client sees in the portal.
     */
    put: operations['set_shared_photos'];
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/job-notes': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Add Job Note */
    post: operations['add_job_note'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/job-photos': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Add Job Photo */
    post: operations['add_job_photo'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/job-completions': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Mark Job Done */
    post: operations['mark_job_done'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/time-entries': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /**
     * List Time Entries
     * @description List entries, latest clock-in first. Crew members get their own.
     */
    get: operations['list_time_entries'];
    put?: never;
    /**
     * Clock In
     * @description Clock in. Beyond 300 m, or if either position is unknown, `reason` is required.
     */
    post: operations['clock_in'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/time-entries/{id}/clock-out': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /**
     * Clock Out
     * @description End one of the caller's entries. A replay changes nothing.
     */
    post: operations['clock_out'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/time-entries/{id}/confirm-pin': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /**
     * Confirm Pin
     * @description Use the entry's location as the map pin of a property that has none.
     */
    post: operations['confirm_pin'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/schedule': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /**
     * Get Schedule
     * @description Return every job in a range of up to 42 days, by start time.
     */
    get: operations['get_schedule'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/schedule/unscheduled': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /**
     * List Unscheduled Jobs
     * @description List the jobs that have no time, by the client's latest date and then oldest first.
     */
    get: operations['list_unscheduled_jobs'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/schedule/rain-day': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /**
     * Preview Rain Day
     * @description Return the moves that clear a day. Nothing changes until they are applied.
     */
    get: operations['preview_rain_day'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/schedule/batch': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /**
     * Preview Batch
     * @description Return the moves that book unscheduled jobs in a crew's first free hours.
     */
    get: operations['preview_batch'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/schedule/moves': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /**
     * Apply Moves
     * @description Apply the moves of a preview in one transaction. A job that has changed since gets 409.
     */
    post: operations['apply_moves'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/routes': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /**
     * Get Route
     * @description Return a crew's day in its current order, with estimated times.
     */
    get: operations['get_route'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    /**
     * Update Route
     * @description Save an order chosen by hand. It may miss windows; those stops have `lateMinutes`.
     */
    patch: operations['update_route'];
    trace?: never;
  };
  '/routes/optimize': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /**
     * Optimize Route
     * @description Start finding the best order of a crew's day. It is saved when the result is ready.
     */
    post: operations['optimize_route'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/routes/optimizations/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get Route Optimization */
    get: operations['get_route_optimization'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/season-plans': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /**
     * Create Season Plan
     * @description Start proposing days and routes for the unscheduled jobs of one type.
     */
    post: operations['create_season_plan'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/season-plans/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get Season Plan */
    get: operations['get_season_plan'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/season-plans/{id}/apply': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /**
     * Apply Season Plan
     * @description Book the plan. If its jobs or crews have changed, the answer is 409 `plan_outdated`.
     */
    post: operations['apply_season_plan'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/seasons/board': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get Season Board */
    get: operations['get_season_board'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/seasons/homes': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /**
     * List Season Homes
     * @description List the homes behind one count of the board, by client name.
     */
    get: operations['list_season_homes'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/renewals/preview': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /**
     * Preview Renewals
     * @description Price each of last season's homes that has no estimate in the season yet.
     */
    get: operations['preview_renewals'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/renewals': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /**
     * Send Renewals
     * @description Create and send a proposal for each home, all or nothing.
     */
    post: operations['send_renewals'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/renewals/reminders': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /**
     * Count Renewal Reminders
     * @description Return how many reminders a POST would send now.
     */
    get: operations['count_renewal_reminders'];
    put?: never;
    /**
     * Send Renewal Reminders
     * @description Email the homes that have not answered, each at most once in 24 hours.
     */
    post: operations['send_renewal_reminders'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/estimates': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List Estimates */
    get: operations['list_estimates'];
    put?: never;
    /** Create Estimate */
    post: operations['create_estimate'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/estimates/counts': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get Estimate Counts */
    get: operations['get_estimate_counts'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/estimates/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get Estimate */
    get: operations['get_estimate'];
    put?: never;
    post?: never;
    /**
     * Delete Estimate
     * @description Delete a draft.
     */
    delete: operations['delete_estimate'];
    options?: never;
    head?: never;
    /** Update Estimate */
    patch: operations['update_estimate'];
    trace?: never;
  };
  '/estimates/{id}/proposal': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /**
     * Preview Proposal
     * @description Return the estimate as its client would see it.
     */
    get: operations['preview_proposal'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/estimates/{id}/send': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Send Proposal */
    post: operations['send_proposal'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/estimates/{id}/links': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    post?: never;
    /** Revoke Proposal Links */
    delete: operations['revoke_proposal_links'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/invoices': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List Invoices */
    get: operations['list_invoices'];
    put?: never;
    /** Create Invoice */
    post: operations['create_invoice'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/invoices/counts': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get Invoice Counts */
    get: operations['get_invoice_counts'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/estimates/{id}/invoice': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /**
     * Create Estimate Invoice
     * @description Return the approved estimate's one invoice, issuing it on the first call.
     */
    post: operations['create_estimate_invoice'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/invoices/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get Invoice */
    get: operations['get_invoice'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    /** Update Invoice */
    patch: operations['update_invoice'];
    trace?: never;
  };
  '/invoices/{id}/send': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Send Invoice */
    post: operations['send_invoice'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/invoices/{id}/void': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Void Invoice */
    post: operations['void_invoice'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/invoices/{id}/links': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    post?: never;
    /** Revoke Invoice Links */
    delete: operations['revoke_invoice_links'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/payments': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List Payments */
    get: operations['list_payments'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/invoices/{id}/payments': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List Invoice Payments */
    get: operations['list_invoice_payments'];
    put?: never;
    /** Record Payment */
    post: operations['record_payment'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/payments/{id}/reverse': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /**
     * Reverse Payment
     * @description Append a reversal, such as for a bounced check, which reopens the balance.
     */
    post: operations['reverse_payment'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/payments/{id}/receipt': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /**
     * Send Receipt
     * @description Email the receipt. Card payments and card refunds send theirs without this call.
     */
    post: operations['send_receipt'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/card-account': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get Card Account */
    get: operations['get_card_account'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/card-account/onboarding': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Start Card Onboarding */
    post: operations['start_card_onboarding'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/card-account/refresh': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /**
     * Refresh Card Account
     * @description Ask the processor for the account's status, in case its webhook is late.
     */
    post: operations['refresh_card_account'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/invoices/{id}/card-attempts': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /**
     * List Card Attempts
     * @description List the checkouts that were declined or await confirmation. Neither is a payment.
     */
    get: operations['list_card_attempts'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/payments/{id}/refund': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /**
     * Refund Payment
     * @description Return money to the card, or record that cash or a check was paid back.
     */
    post: operations['refund_payment'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/estimates/{id}/pdf': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get Estimate Pdf */
    get: operations['get_estimate_pdf'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/invoices/{id}/pdf': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get Invoice Pdf */
    get: operations['get_invoice_pdf'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/payments/{id}/pdf': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get Receipt Pdf */
    get: operations['get_receipt_pdf'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/portal/invoices/{id}/card-payment': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get Portal Card Payment */
    get: operations['get_portal_card_payment'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/portal/invoices/{id}/checkouts': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Create Portal Checkout */
    post: operations['create_portal_checkout'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/portal/invoices/{id}/checkouts/refresh': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /**
     * Refresh Portal Checkout
     * @description Ask the processor about the pending checkout. A return from its page proves nothing.
     */
    post: operations['refresh_portal_checkout'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/portal/estimates/{id}/pdf': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get Portal Estimate Pdf */
    get: operations['get_portal_estimate_pdf'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/portal/invoices/{id}/pdf': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get Portal Invoice Pdf */
    get: operations['get_portal_invoice_pdf'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/portal/invoices/{id}/payments/{payment_id}/pdf': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get Portal Receipt Pdf */
    get: operations['get_portal_receipt_pdf'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/portal/link': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /**
     * Get Portal Link
     * @description Return the document that the bearer's link token opens.
     */
    get: operations['get_portal_link'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/portal/home': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /**
     * Get Portal Home
     * @description Return what awaits the signed-in client. A link token gets 403.
     */
    get: operations['get_portal_home'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/portal/estimates': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List Portal Estimates */
    get: operations['list_portal_estimates'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/portal/estimates/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get Portal Estimate */
    get: operations['get_portal_estimate'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/portal/estimates/{id}/view': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /**
     * View Portal Estimate
     * @description Report that a person saw the proposal. GET cannot tell, since mail scanners follow links.
     */
    post: operations['view_portal_estimate'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/portal/estimates/{id}/approve': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Approve Portal Estimate */
    post: operations['approve_portal_estimate'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/portal/estimates/{id}/decline': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Decline Portal Estimate */
    post: operations['decline_portal_estimate'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/portal/estimates/{id}/invoice': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /**
     * Create Portal Invoice
     * @description Return the approved proposal's one invoice, issuing it on the first call.
     */
    post: operations['create_portal_invoice'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/portal/invoices': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List Portal Invoices */
    get: operations['list_portal_invoices'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/portal/invoices/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get Portal Invoice */
    get: operations['get_portal_invoice'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/threads': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List Threads */
    get: operations['list_threads'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/messages': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List Messages */
    get: operations['list_messages'];
    put?: never;
    /**
     * Send Message
     * @description Send a message. An attached draft estimate or invoice is sent to the client with it.
     */
    post: operations['send_message'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/messages/counts': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Count Messages */
    get: operations['count_messages'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/clients/{id}/messages/read': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Mark Messages Read */
    post: operations['mark_messages_read'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/portal/messages': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List Portal Messages */
    get: operations['list_portal_messages'];
    put?: never;
    /** Send Portal Message */
    post: operations['send_portal_message'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/portal/messages/counts': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Count Portal Messages */
    get: operations['count_portal_messages'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/portal/messages/read': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Mark Portal Messages Read */
    post: operations['mark_portal_messages_read'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/portal/estimates/{id}/change-requests': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /**
     * Request Portal Change
     * @description Post the request to the client's thread. The proposal keeps its status.
     */
    post: operations['request_portal_change'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/portal/properties': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List Portal Properties */
    get: operations['list_portal_properties'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/portal/problems': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /**
     * Report Portal Problem
     * @description Create an unscheduled service job, and return the report's message.
     */
    post: operations['report_portal_problem'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/notifications': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List Notifications */
    get: operations['list_notifications'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/notifications/counts': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Count Notifications */
    get: operations['count_notifications'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/notifications/read': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Mark All Notifications Read */
    post: operations['mark_all_notifications_read'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/notifications/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get Notification */
    get: operations['get_notification'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/notifications/{id}/read': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Mark Notification Read */
    post: operations['mark_notification_read'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/portal/designs/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get Portal Design */
    get: operations['get_portal_design'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/portal/designs/{id}/approve': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /**
     * Approve Portal Design
     * @description Approve the render that the client saw. If it has been replaced, the answer is 409.
     */
    post: operations['approve_portal_design'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/inventory/items': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List Inventory Items */
    get: operations['list_inventory_items'];
    put?: never;
    /** Create Inventory Item */
    post: operations['create_inventory_item'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/inventory/items/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get Inventory Item */
    get: operations['get_inventory_item'];
    put?: never;
    post?: never;
    /**
     * Archive Inventory Item
     * @description Hide an item that has no stock. Its movements stay in the history.
     */
    delete: operations['archive_inventory_item'];
    options?: never;
    head?: never;
    /** Update Inventory Item */
    patch: operations['update_inventory_item'];
    trace?: never;
  };
  '/inventory/locations': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List Locations */
    get: operations['list_locations'];
    put?: never;
    /** Create Location */
    post: operations['create_location'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/inventory/locations/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    post?: never;
    /**
     * Archive Location
     * @description Hide a location that has no stock. Its movements stay in the history.
     */
    delete: operations['archive_location'];
    options?: never;
    head?: never;
    /** Update Location */
    patch: operations['update_location'];
    trace?: never;
  };
  '/inventory/receipts': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Record Receipt */
    post: operations['record_receipt'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/inventory/transfers': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Record Transfer */
    post: operations['record_transfer'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/inventory/adjustments': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Record Adjustment */
    post: operations['record_adjustment'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/inventory/usages': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /**
     * Record Usage
     * @description Log materials used on a job. A shortfall takes the stock to zero and goes to review.
     */
    post: operations['record_usage'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/inventory/movements': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /**
     * List Movements
     * @description List the ledger, newest first.
     */
    get: operations['list_movements'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/inventory/movements/{id}/review': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Review Movement */
    post: operations['review_movement'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/inventory/demand': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /**
     * Get Inventory Demand
     * @description Return what the open installs of approved estimates still need.
     */
    get: operations['get_inventory_demand'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/inventory/crew-stock': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /**
     * Get Crew Stock
     * @description Return the items, locations and usages that the caller's device keeps for offline use.
     */
    get: operations['get_crew_stock'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/properties/{id}/installation': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get Installation */
    get: operations['get_installation'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    /** Update Installation */
    patch: operations['update_installation'];
    trace?: never;
  };
  '/crew-installations': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /**
     * Get Crew Installations
     * @description Return the records of the properties on the caller's schedule, for offline use.
     */
    get: operations['get_crew_installations'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/installation-edits': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /**
     * Record Installation Edit
     * @description Update the record of a job's property. Each field keeps its latest edit by `recordedAt`.
     */
    post: operations['record_installation_edit'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/storage-bins': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List Storage Bins */
    get: operations['list_storage_bins'];
    put?: never;
    /** Create Storage Bin */
    post: operations['create_storage_bin'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/storage-bins/counts': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get Storage Bin Counts */
    get: operations['get_storage_bin_counts'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/storage-bins/labels': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get Bin Labels Pdf */
    get: operations['get_bin_labels_pdf'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/storage-bins/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get Storage Bin */
    get: operations['get_storage_bin'];
    put?: never;
    post?: never;
    /** Delete Storage Bin */
    delete: operations['delete_storage_bin'];
    options?: never;
    head?: never;
    /** Update Storage Bin */
    patch: operations['update_storage_bin'];
    trace?: never;
  };
  '/storage-bins/{id}/movements': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List Bin Movements */
    get: operations['list_bin_movements'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/bin-movements': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /**
     * Record Bin Movement
     * @description Take a bin of a job's property out, or put it back. A replay changes nothing.
     */
    post: operations['record_bin_movement'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/exports/clients.csv': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Export Clients */
    get: operations['export_clients'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/exports/invoice-lines.csv': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Export Invoice Lines */
    get: operations['export_invoice_lines'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/exports/payments.csv': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Export Payments */
    get: operations['export_payments'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/exports/tax.csv': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Export Tax */
    get: operations['export_tax'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/exports/archives': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /**
     * List Export Archives
     * @description List the archives that have not expired, newest first.
     */
    get: operations['list_export_archives'];
    put?: never;
    /**
     * Request Export Archive
     * @description Start a full export. Once it is ready, it replaces the earlier ones.
     */
    post: operations['request_export_archive'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/exports/archives/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get Export Archive */
    get: operations['get_export_archive'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/exports/archives/{id}/link': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Create Export Archive Link */
    post: operations['create_export_archive_link'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/exports/archives/{id}/file': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /**
     * Get Export Archive File
     * @description Serve the ZIP file, or a range of it, to the holder of a signed link.
     */
    get: operations['get_export_archive_file'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/timesheets': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /**
     * Get Timesheet
     * @description Return the hours from Sunday to Saturday, in the company's time zone.
     */
    get: operations['get_timesheet'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/timesheets/csv': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Export Timesheet */
    get: operations['export_timesheet'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/timesheets/reviews': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /**
     * List Time Reviews
     * @description List flagged clock-ins and forgotten clock-outs, oldest first.
     */
    get: operations['list_time_reviews'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/timesheets/entries': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /**
     * Add Timesheet Entry
     * @description Add hours for someone who never clocked in.
     */
    post: operations['add_timesheet_entry'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/timesheets/entries/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get Timesheet Entry */
    get: operations['get_timesheet_entry'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/timesheets/entries/{id}/corrections': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Correct Time Entry */
    post: operations['correct_time_entry'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/timesheets/entries/{id}/approve': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Approve Time Entry */
    post: operations['approve_time_entry'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/dashboard': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get Dashboard */
    get: operations['get_dashboard'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/reports/revenue': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /**
     * Get Revenue Report
     * @description Return the money collected by month and method, less refunds and reversals.
     */
    get: operations['get_revenue_report'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/reports/revenue/records': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List Revenue Records */
    get: operations['list_revenue_records'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/reports/aging': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /**
     * Get Aging Report
     * @description Return today's unpaid balances by age, for the invoices issued in the range.
     */
    get: operations['get_aging_report'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/reports/aging/records': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List Aging Records */
    get: operations['list_aging_records'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/reports/sales-tax': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /**
     * Get Sales Tax Report
     * @description Return the tax on the invoices issued in the range, less that of its credits.
     */
    get: operations['get_sales_tax_report'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/reports/sales-tax/records': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List Sales Tax Records */
    get: operations['list_sales_tax_records'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/reports/win-rate': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /**
     * Get Win Rate Report
     * @description Return the outcomes of the leads added in the range, by source.
     */
    get: operations['get_win_rate_report'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/reports/win-rate/records': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List Win Rate Records */
    get: operations['list_win_rate_records'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/reports/crew-hours': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /**
     * Get Crew Hours Report
     * @description Return worked and estimated minutes of the done jobs that start in the range, by crew.
     */
    get: operations['get_crew_hours_report'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/reports/crew-hours/records': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List Crew Hours Records */
    get: operations['list_crew_hours_records'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/reports/csv': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Export Report */
    get: operations['export_report'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/search': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Search Records */
    get: operations['search_records'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/assistant': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get Assistant */
    get: operations['get_assistant'];
    put?: never;
    /**
     * Ask Assistant
     * @description Answer a question from the company's records. Nothing is saved, sent or charged.
     */
    post: operations['ask_assistant'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/timeline': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List Activities */
    get: operations['list_activities'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/timeline/notes': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Create Note */
    post: operations['create_note'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/timeline/notes/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    post?: never;
    /** Delete Note */
    delete: operations['delete_note'];
    options?: never;
    head?: never;
    /** Update Note */
    patch: operations['update_note'];
    trace?: never;
  };
}
export type webhooks = Record<string, never>;
export interface components {
  schemas: {
    /** AccountOut */
    AccountOut: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      role: components['schemas']['Role'];
      /** Name */
      name: string;
      /** Companyname */
      companyName: string;
    };
    /**
     * AccountStatus
     * @enum {string}
     */
    AccountStatus: 'not_connected' | 'incomplete' | 'ready';
    /** AccountSwitch */
    AccountSwitch: {
      /**
       * Userid
       * Format: uuid
       */
      userId: string;
    };
    /** ActivityDetails */
    ActivityDetails: {
      /** Number */
      number: number | null;
      /** Amount */
      amount: number | null;
      /** Balance */
      balance: number | null;
      /** Method */
      method: string | null;
      /** Stage */
      stage: string | null;
      /** Signername */
      signerName: string | null;
      /** Jobtype */
      jobType: string | null;
      /** Start */
      start: string | null;
    };
    /**
     * ActivityKind
     * @enum {string}
     */
    ActivityKind:
      | 'note'
      | 'client_added'
      | 'lead_added'
      | 'stage_changed'
      | 'estimate_sent'
      | 'estimate_viewed'
      | 'estimate_signed'
      | 'estimate_declined'
      | 'invoice_issued'
      | 'invoice_voided'
      | 'payment_received'
      | 'payment_reversed'
      | 'job_scheduled'
      | 'job_rescheduled'
      | 'job_reassigned'
      | 'job_unscheduled'
      | 'job_cancelled'
      | 'job_done'
      | 'payment_refunded'
      | 'refund_failed';
    /** ActivityOut */
    ActivityOut: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /** Version */
      version: number;
      kind: components['schemas']['ActivityKind'];
      /** Recordid */
      recordId: string | null;
      /** Text */
      text: string;
      details: components['schemas']['ActivityDetails'];
      user: components['schemas']['AuthorOut'] | null;
      /** Isbyclient */
      isByClient: boolean;
      /**
       * Createdat
       * Format: date-time
       */
      createdAt: string;
      /** Editedat */
      editedAt: string | null;
    };
    /** AdjustmentCreate */
    AdjustmentCreate: {
      /**
       * Itemid
       * Format: uuid
       */
      itemId: string;
      /**
       * Note
       * @default
       */
      note: string;
      /**
       * Locationid
       * Format: uuid
       */
      locationId: string;
      /**
       * Qty
       * @description The quantity that was counted at the location.
       */
      qty: number;
    };
    /**
     * AgeBucket
     * @description Days past the due date.
     * @enum {string}
     */
    AgeBucket: 'current' | 'days_1_to_30' | 'days_31_to_60' | 'days_61_to_90' | 'over_90_days';
    /** AgingBucketOut */
    AgingBucketOut: {
      /**
       * Invoicecount
       * @default 0
       */
      invoiceCount: number;
      /**
       * Balance
       * @default 0
       */
      balance: number;
      bucket: components['schemas']['AgeBucket'];
    };
    /** AgingFiguresOut */
    AgingFiguresOut: {
      /**
       * Invoicecount
       * @default 0
       */
      invoiceCount: number;
      /**
       * Balance
       * @default 0
       */
      balance: number;
    };
    /** AgingReportOut */
    AgingReportOut: {
      /**
       * Today
       * Format: date
       */
      today: string;
      /** Rows */
      rows: components['schemas']['AgingBucketOut'][];
      total: components['schemas']['AgingFiguresOut'];
      overdue: components['schemas']['AgingFiguresOut'];
    };
    /**
     * Animation
     * @enum {string}
     */
    Animation: 'none' | 'twinkle' | 'chase' | 'fade';
    /** AnswerOut */
    AnswerOut: {
      /**
       * Text
       * @description The whole answer.
       */
      text: string;
      draftEstimate: components['schemas']['DraftEstimateOut'] | null;
      /** Sections */
      sections: components['schemas']['SectionOut'][];
      turn: components['schemas']['Turn-Output'];
    };
    /** ArchiveLinkOut */
    ArchiveLinkOut: {
      /**
       * Path
       * @description Downloads the archive without a token, for 15 minutes.
       */
      path: string;
    };
    /** AssistantOut */
    AssistantOut: {
      /** Ismodelconnected */
      isModelConnected: boolean;
      /**
       * Suggestions
       * @description Questions that are answered without the model.
       */
      suggestions: string[];
    };
    /** AssistantRequest */
    AssistantRequest: {
      /** Message */
      message: string;
      /**
       * History
       * @description The `turn` of each earlier answer, oldest first.
       */
      history?: components['schemas']['Turn-Input'][];
      /** @description From a choice. It runs without the model. */
      toolRequest?: components['schemas']['ToolRequest-Input'] | null;
    };
    /** AttachedEstimateOut */
    AttachedEstimateOut: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /** Number */
      number: number;
      status: components['schemas']['EstimateStatus'];
      /** Total */
      total: number;
      property: components['schemas']['PropertyPictureOut'] | null;
      /** Supersededbyestimateid */
      supersededByEstimateId: string | null;
    };
    /** AttachedInvoiceOut */
    AttachedInvoiceOut: {
      status: components['schemas']['InvoiceStatus'];
      /** Total */
      total: number;
      /** Paid */
      paid: number;
      /**
       * Credited
       * @description Refunded money that the client is not asked to pay again.
       */
      credited: number;
      /**
       * Depositdue
       * @description The whole deposit, paid or not.
       */
      depositDue: number;
      /** Duedate */
      dueDate: string | null;
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /** Number */
      number: number;
      /** Balance */
      readonly balance: number;
      /**
       * Overpaid
       * @description Card money beyond what is owed, for an admin to refund.
       */
      readonly overpaid: number;
      /** Isdepositoutstanding */
      readonly isDepositOutstanding: boolean;
      /**
       * Duenow
       * @description The rest of the deposit until that is paid, and then the balance.
       */
      readonly dueNow: number;
    };
    /** AttachmentIn */
    AttachmentIn: {
      type: components['schemas']['AttachmentType'];
      /**
       * Refid
       * @description A media key, an estimate id or an invoice id. A review link has none.
       */
      refId?: string | null;
    };
    /** AttachmentOut */
    AttachmentOut: {
      type: components['schemas']['AttachmentType'];
      /** Refid */
      refId: string | null;
      media: components['schemas']['MediaOut'] | null;
      estimate: components['schemas']['AttachedEstimateOut'] | null;
      invoice: components['schemas']['AttachedInvoiceOut'] | null;
      /** Reviewurl */
      reviewUrl: string | null;
    };
    /**
     * AttachmentType
     * @enum {string}
     */
    AttachmentType: 'photo' | 'video' | 'estimate' | 'payment_request' | 'review_link';
    /**
     * AuditKind
     * @enum {string}
     */
    AuditKind: 'addition' | 'correction' | 'approval';
    /** AuditOut */
    AuditOut: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      kind: components['schemas']['AuditKind'];
      user: components['schemas']['WorkerOut'];
      /** Previousclockin */
      previousClockIn: string | null;
      /** Previousclockout */
      previousClockOut: string | null;
      /**
       * Clockin
       * Format: date-time
       */
      clockIn: string;
      /** Clockout */
      clockOut: string | null;
      /** Reason */
      reason: string;
      /**
       * Createdat
       * Format: date-time
       */
      createdAt: string;
    };
    /** AuthorOut */
    AuthorOut: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /** Name */
      name: string;
    };
    /**
     * BinCondition
     * @enum {string}
     */
    BinCondition: 'good' | 'needs_repair' | 'needs_replacing';
    /** BinCountsOut */
    BinCountsOut: {
      /** All */
      all: number;
      /** Stored */
      stored: number;
      /** Out */
      out: number;
      /** Damaged */
      damaged: number;
    };
    /**
     * BinFilter
     * @enum {string}
     */
    BinFilter: 'all' | 'stored' | 'out' | 'damaged';
    /**
     * BinMovementCreate
     * @description Omitted details keep their values.
     */
    BinMovementCreate: {
      /**
       * Id
       * Format: uuid
       * @description From the device. A replay returns the first record.
       */
      id?: string;
      /**
       * Jobid
       * Format: uuid
       */
      jobId: string;
      /**
       * Jobstart
       * @description The job's start as the device knew it; reveals a moved job.
       */
      jobStart?: string | null;
      /**
       * Recordedat
       * Format: date-time
       */
      recordedAt?: string;
      /**
       * Binid
       * @description Without it, `number` finds or adds a bin of the job's property.
       */
      binId?: string | null;
      /** Number */
      number: string;
      status: components['schemas']['BinStatus'];
      /** Shelf */
      shelf?: string | null;
      /** Contents */
      contents?: string | null;
      condition?: components['schemas']['BinCondition'] | null;
    };
    /** BinMovementOut */
    BinMovementOut: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /**
       * Binid
       * Format: uuid
       */
      binId: string;
      /**
       * Jobid
       * Format: uuid
       */
      jobId: string;
      status: components['schemas']['BinStatus'];
      condition: components['schemas']['BinCondition'] | null;
      /**
       * Recordedat
       * Format: date-time
       */
      recordedAt: string;
      user: components['schemas']['WorkerOut'];
    };
    /** BinPropertyOut */
    BinPropertyOut: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /** Address */
      address: string;
      client: components['schemas']['ClientSummaryOut'];
    };
    /**
     * BinStatus
     * @enum {string}
     */
    BinStatus: 'stored' | 'out';
    /** BinSummaryOut */
    BinSummaryOut: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /** Number */
      number: string;
      /** Shelf */
      shelf: string;
      /** Contents */
      contents: string;
      condition: components['schemas']['BinCondition'];
      status: components['schemas']['BinStatus'];
      /** Movedat */
      movedAt: string | null;
    };
    /** Body_create_import */
    Body_create_import: {
      /**
       * File
       * Format: binary
       */
      file: string;
    };
    /** Body_upload_media */
    Body_upload_media: {
      /**
       * File
       * Format: binary
       */
      file: string;
    };
    /** BulbDefaults */
    BulbDefaults: {
      /** Spacinginches */
      spacingInches: number;
      /** Watts */
      watts: number;
    };
    /**
     * CalendarJobOut
     * @description A job with its position on the company's calendar.
     */
    CalendarJobOut: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      type: components['schemas']['JobType'];
      status: components['schemas']['JobStatus'];
      /** Start */
      start: string | null;
      /** End */
      end: string | null;
      /** Version */
      version: number;
      /**
       * Date
       * Format: date
       */
      date: string;
      /**
       * Startminute
       * @description Wall-clock minutes after the midnight of `date`.
       */
      startMinute: number;
      /**
       * Endminute
       * @description Above 1440 if the window ends on a later day.
       */
      endMinute: number;
      /** Durationminutes */
      durationMinutes: number;
      /** Crewid */
      crewId: string | null;
      /**
       * Clientid
       * Format: uuid
       */
      clientId: string;
      /** Clientname */
      clientName: string;
      /** Propertyid */
      propertyId: string | null;
      /** Address */
      address: string | null;
      /** Earliestdate */
      earliestDate: string | null;
      /** Latestdate */
      latestDate: string | null;
    };
    /** CardAccountOut */
    CardAccountOut: {
      /**
       * Status
       * @description unavailable means that the server has no card processor.
       */
      status: components['schemas']['AccountStatus'] | 'unavailable';
    };
    /** CardPaymentOut */
    CardPaymentOut: {
      /** Isavailable */
      isAvailable: boolean;
      /** @description The latest attempt, if pending or recent. */
      checkout: components['schemas']['CheckoutOut'] | null;
    };
    /** ChangeRequestCreate */
    ChangeRequestCreate: {
      /** Body */
      body: string;
    };
    /** CheckoutCreate */
    CheckoutCreate: {
      /** Amount */
      amount: number;
    };
    /** CheckoutOut */
    CheckoutOut: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /** Amount */
      amount: number;
      status: components['schemas']['CheckoutStatus'];
      /** Failurereason */
      failureReason: string | null;
      /**
       * Createdat
       * Format: date-time
       */
      createdAt: string;
    };
    /**
     * CheckoutStatus
     * @enum {string}
     */
    CheckoutStatus: 'open' | 'processing' | 'succeeded' | 'closed';
    /** ChoiceOut */
    ChoiceOut: {
      /** Label */
      label: string;
      /** Detail */
      detail: string;
      toolRequest: components['schemas']['ToolRequest-Output'];
    };
    /** ClientCountsOut */
    ClientCountsOut: {
      /** Active */
      active: number;
      /** Inactive */
      inactive: number;
    };
    /** ClientCreate */
    ClientCreate: {
      /** Name */
      name: string;
      /** Email */
      email?: string | null;
      /** Phone */
      phone?: string | null;
      /**
       * Notes
       * @default
       */
      notes: string;
      /** @default active */
      status: components['schemas']['ClientStatus'];
      /**
       * Address
       * @description Creates the first property.
       */
      address?: string | null;
    };
    /** ClientDraft */
    ClientDraft: {
      /** Name */
      name: string;
      /**
       * Sourceid
       * @default
       */
      sourceId: string;
      /** Emails */
      emails: string[];
      /** Phones */
      phones: string[];
      /** Notes */
      notes: string[];
      /**
       * Isinactive
       * @default false
       */
      isInactive: boolean;
      /** Properties */
      properties: components['schemas']['PropertyDraft'][];
    };
    /** ClientNameOut */
    ClientNameOut: {
      /** Name */
      name: string;
    };
    /** ClientOut */
    ClientOut: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /** Name */
      name: string;
      /** Email */
      email: string | null;
      /** Phone */
      phone: string | null;
      /** Version */
      version: number;
      status: components['schemas']['ClientStatus'];
      /** Notes */
      notes: string;
      /**
       * Createdat
       * Format: date-time
       */
      createdAt: string;
      /** Properties */
      properties: components['schemas']['PropertySummaryOut'][];
    };
    /**
     * ClientStatus
     * @enum {string}
     */
    ClientStatus: 'active' | 'inactive';
    /** ClientSummaryOut */
    ClientSummaryOut: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /** Name */
      name: string;
      /** Email */
      email: string | null;
      /** Phone */
      phone: string | null;
    };
    /** ClientUpdate */
    ClientUpdate: {
      /**
       * Version
       * @description The version that was loaded. A stale one gets 409.
       */
      version?: number | null;
      /** Name */
      name?: string | null;
      /** Email */
      email?: string | null;
      /** Phone */
      phone?: string | null;
      /** Notes */
      notes?: string | null;
      status?: components['schemas']['ClientStatus'] | null;
    };
    /** ClockOutCreate */
    ClockOutCreate: {
      /**
       * Clockout
       * Format: date-time
       */
      clockOut?: string;
    };
    /** CodeRequest */
    CodeRequest: {
      /** Email */
      email: string;
    };
    /** CodeRequestOut */
    CodeRequestOut: {
      /** Expiresinseconds */
      expiresInSeconds: number;
    };
    /** CodeVerification */
    CodeVerification: {
      /** Email */
      email: string;
      /** Code */
      code: string;
    };
    /** ColumnMatch */
    ColumnMatch: {
      /**
       * Index
       * @description The column's position in the file, from 0.
       */
      index: number;
      /** @description Null leaves the column out. */
      field: components['schemas']['ImportField'] | null;
    };
    /** CompanyOut */
    CompanyOut: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /** Name */
      name: string;
      /** Timezone */
      timeZone: string;
      /** Email */
      email: string | null;
      /** Phone */
      phone: string | null;
      /** Address */
      address: string;
      logo: components['schemas']['MediaOut'] | null;
      /** Projectnumbersbeta */
      projectNumbersBeta: boolean;
      /** Version */
      version: number;
      /** Currency */
      currency: string;
      /** Reviewurl */
      reviewUrl: string | null;
      /** Defaulttaxrate */
      defaultTaxRate: number;
      /** Defaultdepositpct */
      defaultDepositPct: number;
      /** Invoiceduedays */
      invoiceDueDays: number;
      /** Terms */
      terms: string;
      /** Paymentinstructions */
      paymentInstructions: string;
      /** Sendvisitemails */
      sendVisitEmails: boolean;
      /** Installminutesperfoot */
      installMinutesPerFoot: number;
      /** Takedownlabourpct */
      takedownLabourPct: number;
      lightingDefaults: components['schemas']['LightingDefaults'];
      /** Roadfactor */
      roadFactor: number;
      /** Drivespeedmph */
      driveSpeedMph: number;
    };
    /**
     * CompanyProfileOut
     * @description The part of a company that crews and clients see.
     */
    CompanyProfileOut: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /** Name */
      name: string;
      /** Timezone */
      timeZone: string;
      /** Email */
      email: string | null;
      /** Phone */
      phone: string | null;
      /** Address */
      address: string;
      logo: components['schemas']['MediaOut'] | null;
      /** Projectnumbersbeta */
      projectNumbersBeta: boolean;
    };
    /** CompanyUpdate */
    CompanyUpdate: {
      /**
       * Version
       * @description The version that was loaded. A stale one gets 409.
       */
      version?: number | null;
      /** Name */
      name?: string | null;
      /** Timezone */
      timeZone?: string | null;
      /** Email */
      email?: string | null;
      /** Phone */
      phone?: string | null;
      /** Address */
      address?: string | null;
      /** Logokey */
      logoKey?: string | null;
      /** Reviewurl */
      reviewUrl?: string | null;
      /** Defaulttaxrate */
      defaultTaxRate?: number | null;
      /** Defaultdepositpct */
      defaultDepositPct?: number | null;
      /** Invoiceduedays */
      invoiceDueDays?: number | null;
      /** Terms */
      terms?: string | null;
      /** Paymentinstructions */
      paymentInstructions?: string | null;
      /** Projectnumbersbeta */
      projectNumbersBeta?: boolean | null;
      /** Sendvisitemails */
      sendVisitEmails?: boolean | null;
      /** Installminutesperfoot */
      installMinutesPerFoot?: number | null;
      /** Takedownlabourpct */
      takedownLabourPct?: number | null;
      lightingDefaults?: components['schemas']['LightingDefaults'] | null;
      /** Roadfactor */
      roadFactor?: number | null;
      /** Drivespeedmph */
      driveSpeedMph?: number | null;
    };
    /** CompletedCall */
    'CompletedCall-Input': {
      /** Name */
      name: string;
      /**
       * Arguments
       * @description A JSON object, as text.
       * @default {}
       */
      arguments: string;
      /** Result */
      result: string;
    };
    /** CompletedCall */
    'CompletedCall-Output': {
      /** Name */
      name: string;
      /**
       * Arguments
       * @description A JSON object, as text.
       * @default {}
       */
      arguments: string;
      /** Result */
      result: string;
    };
    /** Coordinates */
    Coordinates: {
      /** Lat */
      lat: number;
      /** Lng */
      lng: number;
    };
    /** CorrectionCreate */
    CorrectionCreate: {
      /**
       * Version
       * @description The version that was loaded. A stale one gets 409.
       */
      version?: number | null;
      /** Clockin */
      clockIn?: string | null;
      /** Clockout */
      clockOut?: string | null;
      /** Reason */
      reason: string;
    };
    /**
     * CrewColour
     * @enum {string}
     */
    CrewColour: 'violet' | 'blue' | 'pink' | 'orange' | 'teal' | 'red' | 'lime' | 'slate';
    /** CrewCreate */
    CrewCreate: {
      /** Name */
      name: string;
      /** @description Defaults to the least used one. */
      colour?: components['schemas']['CrewColour'] | null;
      /** Memberids */
      memberIds?: string[];
      /** Lat */
      lat?: number | null;
      /** Lng */
      lng?: number | null;
      /**
       * Workdays
       * @description ISO weekday numbers: Monday is 1.
       * @default [
       *       1,
       *       2,
       *       3,
       *       4,
       *       5,
       *       6
       *     ]
       */
      workDays: number[];
      /**
       * Workstart
       * Format: time
       * @default 08:00:00
       */
      workStart: string;
      /**
       * Workend
       * Format: time
       * @default 17:00:00
       */
      workEnd: string;
    };
    /** CrewHoursOut */
    CrewHoursOut: {
      /** Estimatedminutes */
      estimatedMinutes: number;
      /** Workedminutes */
      workedMinutes: number;
      /** Jobcount */
      jobCount: number;
      /**
       * Untimedjobcount
       * @description Done jobs with no clock-in or an open one. The other figures leave them out.
       */
      untimedJobCount: number;
      crew: components['schemas']['CrewSummaryOut'] | null;
    };
    /** CrewHoursReportOut */
    CrewHoursReportOut: {
      /** Rows */
      rows: components['schemas']['CrewHoursOut'][];
      total: components['schemas']['HoursFiguresOut'];
    };
    /** CrewJobOut */
    CrewJobOut: {
      job: components['schemas']['JobOut'];
      work: components['schemas']['JobWorkOut'];
    };
    /** CrewOut */
    CrewOut: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /** Name */
      name: string;
      colour: components['schemas']['CrewColour'];
      /** Version */
      version: number;
      /** Memberids */
      memberIds: string[];
      /** Lat */
      lat: number | null;
      /** Lng */
      lng: number | null;
      /** Workdays */
      workDays: number[];
      /** Workstart */
      workStart: string;
      /** Workend */
      workEnd: string;
    };
    /** CrewScheduleOut */
    CrewScheduleOut: {
      /** Items */
      items: components['schemas']['CrewJobOut'][];
    };
    /** CrewStockOut */
    CrewStockOut: {
      /** Items */
      items: components['schemas']['InventoryItemOut'][];
      /** Locations */
      locations: components['schemas']['LocationOut'][];
      /**
       * Usages
       * @description On the caller's scheduled jobs, oldest first.
       */
      usages: components['schemas']['MovementOut'][];
    };
    /** CrewSummaryOut */
    CrewSummaryOut: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /** Name */
      name: string;
      colour: components['schemas']['CrewColour'];
    };
    /** CrewUpdate */
    CrewUpdate: {
      /**
       * Version
       * @description The version that was loaded. A stale one gets 409.
       */
      version?: number | null;
      /** Name */
      name?: string | null;
      colour?: components['schemas']['CrewColour'] | null;
      /** Memberids */
      memberIds?: string[] | null;
      /** Lat */
      lat?: number | null;
      /** Lng */
      lng?: number | null;
      /** Workdays */
      workDays?: number[] | null;
      /** Workstart */
      workStart?: string | null;
      /** Workend */
      workEnd?: string | null;
    };
    /** CutListOut */
    CutListOut: {
      /**
       * Source
       * @enum {string}
       */
      source: 'approved_design' | 'design' | 'measurement';
      /** Cuts */
      cuts: components['schemas']['CutOut'][];
      /**
       * Wreathdiameters
       * @description In inches, one for each wreath.
       */
      wreathDiameters: number[];
      /** Bulbcount */
      bulbCount: number;
      /** Clipcount */
      clipCount: number;
      /** Extracordpct */
      extraCordPct: number;
      /** Watts */
      watts: number;
      /** Loadwarnings */
      loadWarnings: string[];
    };
    /** CutOut */
    CutOut: {
      /** Name */
      name: string;
      lightType: components['schemas']['LightType'];
      /**
       * Colour
       * @description Null if the plan is from a measurement.
       */
      colour:
        | (
            | 'warm_white'
            | 'cool_white'
            | 'red'
            | 'green'
            | 'blue'
            | 'amber'
            | 'orange'
            | 'yellow'
            | 'purple'
            | 'pink'
            | 'teal'
            | 'candy_cane'
            | 'multicolour'
            | 'red_green'
            | 'winter'
            | 'patriotic'
            | 'halloween'
            | 'custom'
          )
        | null;
      /** Feet */
      feet: number;
      /**
       * Cutfeet
       * @description With the waste allowance, rounded up.
       */
      cutFeet: number;
      /** Bulbcount */
      bulbCount: number;
      /** Clipcount */
      clipCount: number;
      /** Watts */
      watts: number;
    };
    /** DashboardOut */
    DashboardOut: {
      /**
       * Today
       * Format: date
       */
      today: string;
      /** Pipelinecounts */
      pipelineCounts: {
        [key: string]: number;
      };
      /** Pipelinevalues */
      pipelineValues: {
        [key: string]: number;
      };
      /** Outstandingbalance */
      outstandingBalance: number;
      /** Unpaidinvoicecount */
      unpaidInvoiceCount: number;
      /** Overdueinvoicecount */
      overdueInvoiceCount: number;
      /** Overpaidinvoicecount */
      overpaidInvoiceCount: number;
      /** Awaitingestimatecount */
      awaitingEstimateCount: number;
      /** Todayjobcount */
      todayJobCount: number;
      /** Unscheduledjobcount */
      unscheduledJobCount: number;
      /** Duefollowupcount */
      dueFollowUpCount: number;
      /** Lowstockcount */
      lowStockCount: number;
      /** Usagereviewcount */
      usageReviewCount: number;
      /** Timereviewcount */
      timeReviewCount: number;
      /** Revenue */
      revenue: components['schemas']['MonthlyRevenueOut'][];
      /** @description Null once a proposal or an invoice has been sent. */
      setup: components['schemas']['SetupOut'] | null;
    };
    /** DemandOut */
    DemandOut: {
      /** Items */
      items: components['schemas']['ItemDemandOut'][];
    };
    /**
     * DepositStatus
     * @enum {string}
     */
    DepositStatus: 'paid' | 'unpaid';
    /** DesignApproval */
    DesignApproval: {
      /**
       * Renderid
       * Format: uuid
       */
      renderId: string;
    };
    /** DesignCreate */
    DesignCreate: {
      /**
       * Propertyid
       * Format: uuid
       */
      propertyId: string;
      /**
       * Renderid
       * Format: uuid
       */
      renderId: string;
      /**
       * Linesconfirmed
       * @default false
       */
      linesConfirmed: boolean;
    };
    /** DesignOut */
    DesignOut: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /**
       * Propertyid
       * Format: uuid
       */
      propertyId: string;
      photo: components['schemas']['MediaOut'];
      mockup: components['schemas']['MediaOut'];
      /** Frames */
      frames: components['schemas']['MediaOut'][];
      timing: components['schemas']['TimingOut'] | null;
      lightType: components['schemas']['LightType'];
      /**
       * Colour
       * @enum {string}
       */
      colour:
        | 'warm_white'
        | 'cool_white'
        | 'red'
        | 'green'
        | 'blue'
        | 'amber'
        | 'orange'
        | 'yellow'
        | 'purple'
        | 'pink'
        | 'teal'
        | 'candy_cane'
        | 'multicolour'
        | 'red_green'
        | 'winter'
        | 'patriotic'
        | 'halloween'
        | 'custom';
      animation: components['schemas']['Animation'];
      /** Approvedat */
      approvedAt: string | null;
      /** Version */
      version: number;
      property: components['schemas']['PropertySummaryOut'];
      /**
       * Renderid
       * Format: uuid
       */
      renderId: string;
      scene: components['schemas']['DesignScene'];
      /** Linesconfirmed */
      linesConfirmed: boolean;
      video: components['schemas']['MediaOut'] | null;
      /**
       * Savedat
       * Format: date-time
       */
      savedAt: string;
      /** Sentat */
      sentAt: string | null;
    };
    /**
     * DesignPictureOut
     * @description The fields that show a design. They are safe for its client to see.
     */
    DesignPictureOut: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /**
       * Propertyid
       * Format: uuid
       */
      propertyId: string;
      photo: components['schemas']['MediaOut'];
      mockup: components['schemas']['MediaOut'];
      /** Frames */
      frames: components['schemas']['MediaOut'][];
      timing: components['schemas']['TimingOut'] | null;
      lightType: components['schemas']['LightType'];
      /**
       * Colour
       * @enum {string}
       */
      colour:
        | 'warm_white'
        | 'cool_white'
        | 'red'
        | 'green'
        | 'blue'
        | 'amber'
        | 'orange'
        | 'yellow'
        | 'purple'
        | 'pink'
        | 'teal'
        | 'candy_cane'
        | 'multicolour'
        | 'red_green'
        | 'winter'
        | 'patriotic'
        | 'halloween'
        | 'custom';
      animation: components['schemas']['Animation'];
      /** Approvedat */
      approvedAt: string | null;
    };
    /** DesignScene */
    DesignScene: {
      /**
       * Colour
       * @default warm_white
       * @enum {string}
       */
      colour:
        | 'warm_white'
        | 'cool_white'
        | 'red'
        | 'green'
        | 'blue'
        | 'amber'
        | 'orange'
        | 'yellow'
        | 'purple'
        | 'pink'
        | 'teal'
        | 'candy_cane'
        | 'multicolour'
        | 'red_green'
        | 'winter'
        | 'patriotic'
        | 'halloween'
        | 'custom';
      /**
       * Customcolours
       * @description The sequence of bulbs when colour is custom.
       */
      customColours: (
        | 'warm_white'
        | 'cool_white'
        | 'red'
        | 'green'
        | 'blue'
        | 'amber'
        | 'orange'
        | 'yellow'
        | 'purple'
        | 'pink'
        | 'teal'
      )[];
      /**
       * Pattern
       * @default solid
       * @enum {string}
       */
      pattern: 'solid' | 'alternating' | 'blocks';
      /** @default c9 */
      lightType: components['schemas']['LightType'];
      /** @default none */
      animation: components['schemas']['Animation'];
      /** References */
      references: components['schemas']['ScaleReference-Output'][];
      /** Lines */
      lines: components['schemas']['SceneLine-Output'][];
      /** Trees */
      trees: components['schemas']['SceneTree-Output'][];
      /** Wreaths */
      wreaths: components['schemas']['SceneWreath-Output'][];
      /**
       * Windows
       * @description A point in each.
       */
      windows: [number, number][];
    };
    /** DesignSentOut */
    DesignSentOut: {
      /** Designurl */
      designUrl: string;
      /** Emailedto */
      emailedTo: string | null;
    };
    /** DesignUpdate */
    DesignUpdate: {
      /**
       * Version
       * @description The version that was loaded. A stale one gets 409.
       */
      version?: number | null;
      /** Renderid */
      renderId?: string | null;
      /** Linesconfirmed */
      linesConfirmed?: boolean | null;
    };
    /** DesignVideoAttach */
    DesignVideoAttach: {
      /**
       * Videokey
       * Format: uuid
       */
      videoKey: string;
      /**
       * Renderid
       * Format: uuid
       * @description The render that the video shows.
       */
      renderId: string;
    };
    /** DocumentNumberOut */
    DocumentNumberOut: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /** Number */
      number: number;
    };
    /** DocumentPricingOut */
    DocumentPricingOut: {
      /** Items */
      items: components['schemas']['PricedLineItem'][];
      /** Taxrate */
      taxRate: number;
      /** Depositpct */
      depositPct: number;
      /** Discountpct */
      discountPct: number;
      /** Discountamount */
      discountAmount: number;
      /** Subtotal */
      subtotal: number;
      /** Discount */
      discount: number;
      /** Tax */
      tax: number;
      /** Total */
      total: number;
      /** Deposit */
      deposit: number;
      /** Notes */
      notes: string;
    };
    /** DocumentSend */
    DocumentSend: {
      /**
       * Email
       * @description False returns the link without emailing it.
       * @default true
       */
      email: boolean;
    };
    /**
     * DraftEstimateOut
     * @description Not saved. It is a valid body of `POST /estimates`.
     */
    DraftEstimateOut: {
      /** Items */
      items: components['schemas']['PricedLineItem'][];
      /** Taxrate */
      taxRate: number;
      /** Depositpct */
      depositPct: number;
      /** Discountpct */
      discountPct: number;
      /** Discountamount */
      discountAmount: number;
      /** Subtotal */
      subtotal: number;
      /** Discount */
      discount: number;
      /** Tax */
      tax: number;
      /** Total */
      total: number;
      /** Deposit */
      deposit: number;
      /** Notes */
      notes: string;
      /**
       * Clientid
       * Format: uuid
       */
      clientId: string;
      /** Propertyid */
      propertyId: string | null;
      client: components['schemas']['ClientSummaryOut'];
      property: components['schemas']['PropertySummaryOut'] | null;
    };
    /** DuplicateOut */
    DuplicateOut: {
      client: components['schemas']['ClientOut'];
      /** Matchedfields */
      matchedFields: ('phone' | 'email' | 'address' | 'name')[];
      /** Openopportunityid */
      openOpportunityId: string | null;
    };
    /** DurationOut */
    DurationOut: {
      /** Durationminutes */
      durationMinutes: number;
      /** Footage */
      footage: number | null;
    };
    /**
     * EntryOutcome
     * @enum {string}
     */
    EntryOutcome: 'new' | 'duplicate' | 'problem' | 'skipped';
    /** ErrorBody */
    ErrorBody: {
      /** Code */
      code: string;
      /** Message */
      message: string;
      /** Fields */
      fields: {
        [key: string]: string;
      };
    };
    /** EstimateCountsOut */
    EstimateCountsOut: {
      /** All */
      all: number;
      /** Draft */
      draft: number;
      /** Awaiting */
      awaiting: number;
      /** Approved */
      approved: number;
      /** Declined */
      declined: number;
    };
    /** EstimateCreate */
    EstimateCreate: {
      /**
       * Clientid
       * Format: uuid
       */
      clientId: string;
      /** Propertyid */
      propertyId?: string | null;
      /** Projectid */
      projectId?: string | null;
      /**
       * Projecttypeid
       * @description Without projectId, starts a new project of this type.
       */
      projectTypeId?: string | null;
      /** Items */
      items?: components['schemas']['LineItem'][];
      /**
       * Taxrate
       * @description Defaults to the project type's rate, or else the company's.
       */
      taxRate?: number | null;
      /** Depositpct */
      depositPct?: number | null;
      /** Discountpct */
      discountPct?: number | null;
      /**
       * Discountamount
       * @description A fixed discount, in place of discountPct.
       * @default 0
       */
      discountAmount: number;
      /**
       * Notes
       * @description Shown to the client.
       * @default
       */
      notes: string;
      /**
       * Opportunityid
       * @description Defaults to a new opportunity.
       */
      opportunityId?: string | null;
      /**
       * Supersedesestimateid
       * @description The approved estimate that this one changes.
       */
      supersedesEstimateId?: string | null;
      /** Designids */
      designIds?: string[];
      /**
       * Season
       * @description Defaults to this year. A change keeps its original's season.
       */
      season?: number | null;
      /** @description Defaults to leased, or for a change to its original's. */
      ownership?: components['schemas']['Ownership'] | null;
    };
    /** EstimateOut */
    EstimateOut: {
      /** Items */
      items: components['schemas']['PricedLineItem'][];
      /** Taxrate */
      taxRate: number;
      /** Depositpct */
      depositPct: number;
      /** Discountpct */
      discountPct: number;
      /** Discountamount */
      discountAmount: number;
      /** Subtotal */
      subtotal: number;
      /** Discount */
      discount: number;
      /** Tax */
      tax: number;
      /** Total */
      total: number;
      /** Deposit */
      deposit: number;
      /** Notes */
      notes: string;
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /** Number */
      number: number;
      /** Season */
      season: number;
      /**
       * Clientid
       * Format: uuid
       */
      clientId: string;
      /** Propertyid */
      propertyId: string | null;
      /** Projectid */
      projectId: string | null;
      client: components['schemas']['ClientSummaryOut'];
      property: components['schemas']['PropertySummaryOut'] | null;
      project: components['schemas']['ProjectOut'] | null;
      /**
       * Createdat
       * Format: date-time
       */
      createdAt: string;
      /** Sentat */
      sentAt: string | null;
      status: components['schemas']['EstimateStatus'];
      /**
       * Opportunityid
       * Format: uuid
       */
      opportunityId: string;
      /** Supersedesestimateid */
      supersedesEstimateId: string | null;
      /** Supersededbyestimateid */
      supersededByEstimateId: string | null;
      /** Version */
      version: number;
      /** Revision */
      revision: number;
      ownership: components['schemas']['Ownership'];
      /** Isrenewal */
      isRenewal: boolean;
      /** Discountdeadline */
      discountDeadline: string | null;
      /** Remindedat */
      remindedAt: string | null;
      /** Taxnote */
      taxNote: string | null;
      /** Terms */
      terms: string;
      /** Viewedat */
      viewedAt: string | null;
      /** Declinedat */
      declinedAt: string | null;
      /** Declinereason */
      declineReason: string;
      signature: components['schemas']['SignatureOut'] | null;
      /** Jobs */
      jobs: components['schemas']['JobSummaryOut'][];
      /** Designids */
      designIds: string[];
      /** Designs */
      designs: components['schemas']['DesignPictureOut'][];
    };
    /**
     * EstimateStatus
     * @enum {string}
     */
    EstimateStatus: 'draft' | 'sent' | 'viewed' | 'approved' | 'declined';
    /** EstimateSummaryOut */
    EstimateSummaryOut: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /** Number */
      number: number;
      /** Season */
      season: number;
      /**
       * Clientid
       * Format: uuid
       */
      clientId: string;
      /** Propertyid */
      propertyId: string | null;
      /** Projectid */
      projectId: string | null;
      client: components['schemas']['ClientSummaryOut'];
      property: components['schemas']['PropertySummaryOut'] | null;
      project: components['schemas']['ProjectOut'] | null;
      /** Total */
      total: number;
      /**
       * Createdat
       * Format: date-time
       */
      createdAt: string;
      /** Sentat */
      sentAt: string | null;
      status: components['schemas']['EstimateStatus'];
      /**
       * Opportunityid
       * Format: uuid
       */
      opportunityId: string;
      /** Supersedesestimateid */
      supersedesEstimateId: string | null;
      /** Supersededbyestimateid */
      supersededByEstimateId: string | null;
    };
    /** EstimateUpdate */
    EstimateUpdate: {
      /**
       * Version
       * @description The version that was loaded. A stale one gets 409.
       */
      version?: number | null;
      /** Propertyid */
      propertyId?: string | null;
      /** Projectid */
      projectId?: string | null;
      /**
       * Projecttypeid
       * @description Without projectId, starts a new project of this type.
       */
      projectTypeId?: string | null;
      /** Items */
      items?: components['schemas']['LineItem'][] | null;
      /** Taxrate */
      taxRate?: number | null;
      /** Depositpct */
      depositPct?: number | null;
      /** Discountpct */
      discountPct?: number | null;
      /** Discountamount */
      discountAmount?: number | null;
      /** Notes */
      notes?: string | null;
      /** Designids */
      designIds?: string[] | null;
      /** Season */
      season?: number | null;
      ownership?: components['schemas']['Ownership'] | null;
    };
    /** ExportArchiveOut */
    ExportArchiveOut: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      status: components['schemas']['TaskStatus'];
      /**
       * Code
       * @description Why it failed.
       */
      code: string | null;
      /**
       * Message
       * @description Why it failed, in words for users.
       */
      message: string | null;
      /**
       * Createdat
       * Format: date-time
       */
      createdAt: string;
      /**
       * Expiresat
       * Format: date-time
       */
      expiresAt: string;
      /** Sizebytes */
      sizeBytes: number | null;
    };
    /** ExportArchivesOut */
    ExportArchivesOut: {
      /** Items */
      items: components['schemas']['ExportArchiveOut'][];
    };
    /** FigureOut */
    FigureOut: {
      /** Label */
      label: string;
      /** Value */
      value: string;
      /**
       * Detail
       * @default
       */
      detail: string;
    };
    /** GpsPositionOut */
    GpsPositionOut: {
      /** Lat */
      lat: number;
      /** Lng */
      lng: number;
    };
    /**
     * HomeStage
     * @description A home is in every stage that it has reached, so the stages overlap.
     * @enum {string}
     */
    HomeStage:
      | 'offered'
      | 'awaiting'
      | 'declined'
      | 'signed'
      | 'scheduled'
      | 'installed'
      | 'stillUp'
      | 'takenDown'
      | 'unpaid';
    /** HoursFiguresOut */
    HoursFiguresOut: {
      /** Estimatedminutes */
      estimatedMinutes: number;
      /** Workedminutes */
      workedMinutes: number;
      /** Jobcount */
      jobCount: number;
      /**
       * Untimedjobcount
       * @description Done jobs with no clock-in or an open one. The other figures leave them out.
       */
      untimedJobCount: number;
    };
    /** ImportColumn */
    ImportColumn: {
      /**
       * Index
       * @description The column's position in the file, from 0.
       */
      index: number;
      /** @description Null leaves the column out. */
      field: components['schemas']['ImportField'] | null;
      /** Header */
      header: string;
      /**
       * Example
       * @description The column's first value.
       */
      example: string;
    };
    /** ImportCounts */
    ImportCounts: {
      /**
       * New
       * @description Clients to add, or after the commit, added.
       * @default 0
       */
      new: number;
      /**
       * Properties
       * @description Properties of the new clients.
       * @default 0
       */
      properties: number;
      /**
       * Duplicate
       * @default 0
       */
      duplicate: number;
      /**
       * Problem
       * @default 0
       */
      problem: number;
      /**
       * Skipped
       * @default 0
       */
      skipped: number;
    };
    /** ImportEntryOut */
    ImportEntryOut: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /** Rownumber */
      rowNumber: number;
      outcome: components['schemas']['EntryOutcome'];
      /** Name */
      name: string;
      /**
       * Message
       * @description Why the row is left out.
       */
      message: string | null;
      draft: components['schemas']['ClientDraft'] | null;
    };
    /**
     * ImportField
     * @description What a column holds.
     * @enum {string}
     */
    ImportField:
      | 'name'
      | 'first_name'
      | 'middle_name'
      | 'last_name'
      | 'company'
      | 'email'
      | 'phone'
      | 'notes'
      | 'status'
      | 'inactive'
      | 'client_id'
      | 'address'
      | 'street'
      | 'unit'
      | 'city'
      | 'state'
      | 'zip'
      | 'latitude'
      | 'longitude'
      | 'coordinates'
      | 'bin'
      | 'last_season_price';
    /** ImportOut */
    ImportOut: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      status: components['schemas']['TaskStatus'];
      /**
       * Code
       * @description Why it failed.
       */
      code: string | null;
      /**
       * Message
       * @description Why it failed, in words for users.
       */
      message: string | null;
      step: components['schemas']['ImportStep'];
      /**
       * Progress
       * @description From 0 to 1, while `status` is pending.
       * @default 0
       */
      progress: number;
      /** Filename */
      fileName: string;
      /**
       * Sheetname
       * @description The sheet that was read, if there are several.
       */
      sheetName: string | null;
      /** Columns */
      columns: components['schemas']['ImportColumn'][];
      counts: components['schemas']['ImportCounts'];
    };
    /**
     * ImportStep
     * @enum {string}
     */
    ImportStep: 'preview' | 'commit';
    /** ImportUpdate */
    ImportUpdate: {
      /**
       * Columns
       * @description Columns that are not listed keep their field.
       */
      columns: components['schemas']['ColumnMatch'][];
    };
    /** InstallationDetailsOut */
    InstallationDetailsOut: {
      /**
       * Gatecode
       * @default
       */
      gateCode: string;
      /**
       * Outletlocation
       * @default
       */
      outletLocation: string;
      /**
       * Timerlocation
       * @default
       */
      timerLocation: string;
      /**
       * Timerschedule
       * @default
       */
      timerSchedule: string;
      /**
       * Laddernotes
       * @default
       */
      ladderNotes: string;
      /** Updatedat */
      updatedAt: string | null;
      updatedBy: components['schemas']['WorkerOut'] | null;
    };
    /** InstallationEditCreate */
    InstallationEditCreate: {
      /**
       * Id
       * Format: uuid
       * @description From the device. A replay returns the first record.
       */
      id?: string;
      /**
       * Jobid
       * Format: uuid
       */
      jobId: string;
      /**
       * Jobstart
       * @description The job's start as the device knew it; reveals a moved job.
       */
      jobStart?: string | null;
      /**
       * Recordedat
       * Format: date-time
       */
      recordedAt?: string;
      /** Gatecode */
      gateCode?: string | null;
      /** Outletlocation */
      outletLocation?: string | null;
      /** Timerlocation */
      timerLocation?: string | null;
      /** Timerschedule */
      timerSchedule?: string | null;
      /** Laddernotes */
      ladderNotes?: string | null;
      /**
       * Storagebin
       * @description Adds a bin with this number. Earlier app versions queue it.
       * @default
       */
      storageBin: string;
    };
    /** InstallationOut */
    InstallationOut: {
      /**
       * Propertyid
       * Format: uuid
       */
      propertyId: string;
      details: components['schemas']['InstallationDetailsOut'];
      /** Bins */
      bins: components['schemas']['BinSummaryOut'][];
      mockup: components['schemas']['MediaOut'] | null;
      cutList: components['schemas']['CutListOut'] | null;
      /**
       * Photos
       * @description From the last finished install that has any.
       */
      photos: components['schemas']['MediaOut'][];
      /** Photostakenat */
      photosTakenAt: string | null;
    };
    /**
     * InstallationUpdate
     * @description Omitted fields keep their values, and an empty string clears one.
     */
    InstallationUpdate: {
      /** Gatecode */
      gateCode?: string | null;
      /** Outletlocation */
      outletLocation?: string | null;
      /** Timerlocation */
      timerLocation?: string | null;
      /** Timerschedule */
      timerSchedule?: string | null;
      /** Laddernotes */
      ladderNotes?: string | null;
    };
    /** InstallationsOut */
    InstallationsOut: {
      /** Items */
      items: components['schemas']['InstallationOut'][];
    };
    /** InventoryItemCreate */
    InventoryItemCreate: {
      /** Name */
      name: string;
      /** Sku */
      sku?: string | null;
      /**
       * Unit
       * @default each
       */
      unit: string;
      /**
       * Lowstockqty
       * @description The item is low when this many or fewer are on hand.
       */
      lowStockQty?: number | null;
    };
    /** InventoryItemOut */
    InventoryItemOut: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /** Name */
      name: string;
      /** Sku */
      sku: string | null;
      /** Unit */
      unit: string;
      /** Version */
      version: number;
      /** Archived */
      archived: boolean;
      /** Lowstockqty */
      lowStockQty: number | null;
      /** Onhand */
      onHand: number;
      /** Islow */
      isLow: boolean;
      /** Stock */
      stock: components['schemas']['StockOut'][];
    };
    /** InventoryItemSummaryOut */
    InventoryItemSummaryOut: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /** Name */
      name: string;
      /** Sku */
      sku: string | null;
      /** Unit */
      unit: string;
    };
    /** InventoryItemUpdate */
    InventoryItemUpdate: {
      /**
       * Version
       * @description The version that was loaded. A stale one gets 409.
       */
      version?: number | null;
      /** Name */
      name?: string | null;
      /** Sku */
      sku?: string | null;
      /** Unit */
      unit?: string | null;
      /** Lowstockqty */
      lowStockQty?: number | null;
    };
    /** InvoiceCountsOut */
    InvoiceCountsOut: {
      /** All */
      all: number;
      /** Draft */
      draft: number;
      /** Unpaid */
      unpaid: number;
      /** Overdue */
      overdue: number;
      /** Paid */
      paid: number;
      /** Overpaid */
      overpaid: number;
      /** Void */
      void: number;
      /** Outstandingbalance */
      outstandingBalance: number;
    };
    /** InvoiceCreate */
    InvoiceCreate: {
      /**
       * Clientid
       * Format: uuid
       */
      clientId: string;
      /** Propertyid */
      propertyId?: string | null;
      /** Projectid */
      projectId?: string | null;
      /**
       * Projecttypeid
       * @description Without projectId, starts a new project of this type.
       */
      projectTypeId?: string | null;
      /** Items */
      items?: components['schemas']['LineItem'][];
      /**
       * Taxrate
       * @description Defaults to the project type's rate, or else the company's.
       */
      taxRate?: number | null;
      /** Depositpct */
      depositPct?: number | null;
      /** Discountpct */
      discountPct?: number | null;
      /**
       * Discountamount
       * @description A fixed discount, in place of discountPct.
       * @default 0
       */
      discountAmount: number;
      /**
       * Notes
       * @description Shown to the client.
       * @default
       */
      notes: string;
      /** Jobid */
      jobId?: string | null;
      /**
       * Duedate
       * @description Defaults to invoiceDueDays after the invoice is sent.
       */
      dueDate?: string | null;
    };
    /** InvoiceOut */
    InvoiceOut: {
      /** Items */
      items: components['schemas']['PricedLineItem'][];
      /** Taxrate */
      taxRate: number;
      /** Depositpct */
      depositPct: number;
      /** Discountpct */
      discountPct: number;
      /** Discountamount */
      discountAmount: number;
      /** Subtotal */
      subtotal: number;
      /** Discount */
      discount: number;
      /** Tax */
      tax: number;
      /** Total */
      total: number;
      /** Deposit */
      deposit: number;
      /** Notes */
      notes: string;
      status: components['schemas']['InvoiceStatus'];
      /** Paid */
      paid: number;
      /**
       * Credited
       * @description Refunded money that the client is not asked to pay again.
       */
      credited: number;
      /**
       * Depositdue
       * @description The whole deposit, paid or not.
       */
      depositDue: number;
      /** Duedate */
      dueDate: string | null;
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /** Number */
      number: number;
      /** Season */
      season: number;
      /**
       * Clientid
       * Format: uuid
       */
      clientId: string;
      /** Propertyid */
      propertyId: string | null;
      /** Projectid */
      projectId: string | null;
      client: components['schemas']['ClientSummaryOut'];
      property: components['schemas']['PropertySummaryOut'] | null;
      project: components['schemas']['ProjectOut'] | null;
      /**
       * Createdat
       * Format: date-time
       */
      createdAt: string;
      /** Sentat */
      sentAt: string | null;
      /** Estimateid */
      estimateId: string | null;
      /** Version */
      version: number;
      /** Taxnote */
      taxNote: string | null;
      /** Jobid */
      jobId: string | null;
      /** Opportunityid */
      opportunityId: string | null;
      /** Voidedat */
      voidedAt: string | null;
      estimate: components['schemas']['DocumentNumberOut'] | null;
      /** Jobs */
      jobs: components['schemas']['JobSummaryOut'][];
      /** Balance */
      readonly balance: number;
      /**
       * Overpaid
       * @description Card money beyond what is owed, for an admin to refund.
       */
      readonly overpaid: number;
      /** Isdepositoutstanding */
      readonly isDepositOutstanding: boolean;
      /**
       * Duenow
       * @description The rest of the deposit until that is paid, and then the balance.
       */
      readonly dueNow: number;
    };
    /** InvoiceSentOut */
    InvoiceSentOut: {
      /** Paymenturl */
      paymentUrl: string;
      /** Emailedto */
      emailedTo: string | null;
    };
    /**
     * InvoiceStatus
     * @enum {string}
     */
    InvoiceStatus: 'draft' | 'sent' | 'partial' | 'paid' | 'void';
    /** InvoiceSummaryOut */
    InvoiceSummaryOut: {
      status: components['schemas']['InvoiceStatus'];
      /** Total */
      total: number;
      /** Paid */
      paid: number;
      /**
       * Credited
       * @description Refunded money that the client is not asked to pay again.
       */
      credited: number;
      /**
       * Depositdue
       * @description The whole deposit, paid or not.
       */
      depositDue: number;
      /** Duedate */
      dueDate: string | null;
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /** Number */
      number: number;
      /** Season */
      season: number;
      /**
       * Clientid
       * Format: uuid
       */
      clientId: string;
      /** Propertyid */
      propertyId: string | null;
      /** Projectid */
      projectId: string | null;
      client: components['schemas']['ClientSummaryOut'];
      property: components['schemas']['PropertySummaryOut'] | null;
      project: components['schemas']['ProjectOut'] | null;
      /**
       * Createdat
       * Format: date-time
       */
      createdAt: string;
      /** Sentat */
      sentAt: string | null;
      /** Estimateid */
      estimateId: string | null;
      /** Balance */
      readonly balance: number;
      /**
       * Overpaid
       * @description Card money beyond what is owed, for an admin to refund.
       */
      readonly overpaid: number;
      /** Isdepositoutstanding */
      readonly isDepositOutstanding: boolean;
      /**
       * Duenow
       * @description The rest of the deposit until that is paid, and then the balance.
       */
      readonly dueNow: number;
    };
    /** InvoiceUpdate */
    InvoiceUpdate: {
      /**
       * Version
       * @description The version that was loaded. A stale one gets 409.
       */
      version?: number | null;
      /** Propertyid */
      propertyId?: string | null;
      /** Projectid */
      projectId?: string | null;
      /**
       * Projecttypeid
       * @description Without projectId, starts a new project of this type.
       */
      projectTypeId?: string | null;
      /** Items */
      items?: components['schemas']['LineItem'][] | null;
      /** Taxrate */
      taxRate?: number | null;
      /** Depositpct */
      depositPct?: number | null;
      /** Discountpct */
      discountPct?: number | null;
      /** Discountamount */
      discountAmount?: number | null;
      /** Notes */
      notes?: string | null;
      /** Jobid */
      jobId?: string | null;
      /** Duedate */
      dueDate?: string | null;
    };
    /** ItemDemandOut */
    ItemDemandOut: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /** Name */
      name: string;
      /** Sku */
      sku: string | null;
      /** Unit */
      unit: string;
      /** Neededqty */
      neededQty: number;
      /** Onhand */
      onHand: number;
      /** Missingqty */
      missingQty: number;
      /** Jobs */
      jobs: components['schemas']['JobDemandOut'][];
    };
    /**
     * JobChange
     * @description What the office did to a job before work on it reached the server.
     * @enum {string}
     */
    JobChange: 'moved' | 'reassigned' | 'cancelled';
    /** JobCreate */
    JobCreate: {
      /**
       * Clientid
       * Format: uuid
       */
      clientId: string;
      /** Propertyid */
      propertyId?: string | null;
      /** @default install */
      type: components['schemas']['JobType'];
      /** Start */
      start?: string | null;
      /** End */
      end?: string | null;
      /** Crewid */
      crewId?: string | null;
      /** Earliestdate */
      earliestDate?: string | null;
      /** Latestdate */
      latestDate?: string | null;
      /** Projectid */
      projectId?: string | null;
      /**
       * Durationminutes
       * @description Defaults to the length of the window.
       */
      durationMinutes?: number | null;
      /**
       * Notes
       * @default
       */
      notes: string;
    };
    /** JobDemandOut */
    JobDemandOut: {
      job: components['schemas']['MovementJobOut'];
      /** Qty */
      qty: number;
    };
    /** JobEventCreate */
    JobEventCreate: {
      /**
       * Id
       * Format: uuid
       * @description From the device. A replay returns the first record.
       */
      id?: string;
      /**
       * Jobid
       * Format: uuid
       */
      jobId: string;
      /**
       * Jobstart
       * @description The job's start as the device knew it; reveals a moved job.
       */
      jobStart?: string | null;
      /**
       * Recordedat
       * Format: date-time
       */
      recordedAt?: string;
    };
    /** JobEventOut */
    JobEventOut: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /**
       * Jobid
       * Format: uuid
       */
      jobId: string;
      /**
       * Userid
       * Format: uuid
       */
      userId: string;
      user: components['schemas']['WorkerOut'];
      jobChange: components['schemas']['JobChange'] | null;
      /**
       * Createdat
       * Format: date-time
       * @description When the server received the record.
       */
      createdAt: string;
      /**
       * Recordedat
       * Format: date-time
       */
      recordedAt: string;
    };
    /** JobHoursOut */
    JobHoursOut: {
      job: components['schemas']['WorkedJobOut'];
      /** Minutes */
      minutes: number;
    };
    /** JobLabourOut */
    JobLabourOut: {
      /** Estimatedminutes */
      estimatedMinutes: number;
      /** Workedminutes */
      workedMinutes: number;
      /**
       * Id
       * Format: uuid
       */
      id: string;
      type: components['schemas']['JobType'];
      /** Start */
      start: string | null;
      /** Clientname */
      clientName: string;
    };
    /** JobNoteCreate */
    JobNoteCreate: {
      /**
       * Id
       * Format: uuid
       * @description From the device. A replay returns the first record.
       */
      id?: string;
      /**
       * Jobid
       * Format: uuid
       */
      jobId: string;
      /**
       * Jobstart
       * @description The job's start as the device knew it; reveals a moved job.
       */
      jobStart?: string | null;
      /**
       * Recordedat
       * Format: date-time
       */
      recordedAt?: string;
      /** Text */
      text: string;
    };
    /** JobNoteOut */
    JobNoteOut: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /**
       * Jobid
       * Format: uuid
       */
      jobId: string;
      /**
       * Userid
       * Format: uuid
       */
      userId: string;
      user: components['schemas']['WorkerOut'];
      jobChange: components['schemas']['JobChange'] | null;
      /**
       * Createdat
       * Format: date-time
       * @description When the server received the record.
       */
      createdAt: string;
      /**
       * Recordedat
       * Format: date-time
       */
      recordedAt: string;
      /** Text */
      text: string;
    };
    /**
     * JobOut
     * @description Holds no prices, since crews read it.
     */
    JobOut: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      type: components['schemas']['JobType'];
      status: components['schemas']['JobStatus'];
      /** Start */
      start: string | null;
      /** End */
      end: string | null;
      /**
       * Clientid
       * Format: uuid
       */
      clientId: string;
      /** Propertyid */
      propertyId: string | null;
      /** Projectid */
      projectId: string | null;
      /** Opportunityid */
      opportunityId: string | null;
      /** Version */
      version: number;
      /** Season */
      season: number;
      /** Durationminutes */
      durationMinutes: number;
      /** Footage */
      footage: number | null;
      /** Crewid */
      crewId: string | null;
      /** Crewids */
      crewIds: string[];
      /** Routeposition */
      routePosition: number | null;
      /** Earliestdate */
      earliestDate: string | null;
      /** Latestdate */
      latestDate: string | null;
      /** Notes */
      notes: string;
      crew: components['schemas']['CrewSummaryOut'] | null;
      client: components['schemas']['ClientSummaryOut'];
      property: components['schemas']['PropertySummaryOut'] | null;
      project: components['schemas']['ProjectNumberOut'] | null;
    };
    /** JobPhotoCreate */
    JobPhotoCreate: {
      /**
       * Id
       * Format: uuid
       * @description From the device. A replay returns the first record.
       */
      id?: string;
      /**
       * Jobid
       * Format: uuid
       */
      jobId: string;
      /**
       * Jobstart
       * @description The job's start as the device knew it; reveals a moved job.
       */
      jobStart?: string | null;
      /**
       * Recordedat
       * Format: date-time
       */
      recordedAt?: string;
      /**
       * File
       * Format: binary
       */
      file: string;
    };
    /** JobPhotoOut */
    JobPhotoOut: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /**
       * Jobid
       * Format: uuid
       */
      jobId: string;
      /**
       * Userid
       * Format: uuid
       */
      userId: string;
      user: components['schemas']['WorkerOut'];
      jobChange: components['schemas']['JobChange'] | null;
      /**
       * Createdat
       * Format: date-time
       * @description When the server received the record.
       */
      createdAt: string;
      /**
       * Recordedat
       * Format: date-time
       */
      recordedAt: string;
      media: components['schemas']['MediaOut'];
      /** Sharedat */
      sharedAt: string | null;
    };
    /**
     * JobStatus
     * @enum {string}
     */
    JobStatus: 'scheduled' | 'in_progress' | 'done' | 'cancelled';
    /** JobSummaryOut */
    JobSummaryOut: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      type: components['schemas']['JobType'];
      status: components['schemas']['JobStatus'];
      /** Start */
      start: string | null;
      /** End */
      end: string | null;
    };
    /**
     * JobType
     * @enum {string}
     */
    JobType: 'install' | 'takedown' | 'service';
    /** JobUpdate */
    JobUpdate: {
      /**
       * Version
       * @description The version that was loaded. A stale one gets 409.
       */
      version?: number | null;
      /** Propertyid */
      propertyId?: string | null;
      type?: components['schemas']['JobType'] | null;
      /** Start */
      start?: string | null;
      /** End */
      end?: string | null;
      /** Durationminutes */
      durationMinutes?: number | null;
      /** Crewid */
      crewId?: string | null;
      /** Earliestdate */
      earliestDate?: string | null;
      /** Latestdate */
      latestDate?: string | null;
      /** Notes */
      notes?: string | null;
    };
    /**
     * JobWorkOut
     * @description What crews recorded on a job, oldest first. A crew member gets only their own hours.
     */
    JobWorkOut: {
      /** Timeentries */
      timeEntries: components['schemas']['TimeEntryOut'][];
      /** Photos */
      photos: components['schemas']['JobPhotoOut'][];
      /** Notes */
      notes: components['schemas']['JobNoteOut'][];
      /** Completions */
      completions: components['schemas']['JobEventOut'][];
    };
    /** LeadCreate */
    LeadCreate: {
      /** Name */
      name: string;
      /** Phone */
      phone?: string | null;
      /** Email */
      email?: string | null;
      /** Address */
      address?: string | null;
      leadSource?: components['schemas']['LeadSource'] | null;
      /**
       * Clientid
       * @description Adds the lead to this client instead of creating one.
       */
      clientId?: string | null;
    };
    /**
     * LeadSource
     * @enum {string}
     */
    LeadSource:
      | 'referral'
      | 'returning'
      | 'website'
      | 'social'
      | 'yard_sign'
      | 'door_hanger'
      | 'advertising'
      | 'other';
    /** LeadSourceOut */
    LeadSourceOut: {
      /** Leadcount */
      leadCount: number;
      /** Woncount */
      wonCount: number;
      /** Lostcount */
      lostCount: number;
      /** Opencount */
      openCount: number;
      /** Wonvalue */
      wonValue: number;
      leadSource: components['schemas']['LeadSource'] | null;
      /**
       * Winrate
       * @description Percent of won and lost leads that were won. Null without any.
       */
      readonly winRate: number | null;
    };
    /**
     * LightType
     * @enum {string}
     */
    LightType: 'c9' | 'c7' | 'mini' | 'icicle' | 'permanent';
    /** LightingDefaults */
    LightingDefaults: {
      c9: components['schemas']['BulbDefaults'];
      c7: components['schemas']['BulbDefaults'];
      mini: components['schemas']['BulbDefaults'];
      /** @description An icicle bulb is one drop of minis. */
      icicle: components['schemas']['BulbDefaults'];
      permanent: components['schemas']['BulbDefaults'];
      /** Maxbulbsperfeed */
      maxBulbsPerFeed: number;
      /** Maxconnectedminiwatts */
      maxConnectedMiniWatts: number;
      /** Maxcircuitwatts */
      maxCircuitWatts: number;
      /** Extracordpct */
      extraCordPct: number;
    };
    /** LineItem */
    LineItem: {
      /** Description */
      description: string;
      /** Qty */
      qty: number;
      /** Unitprice */
      unitPrice: number;
      /**
       * Unit
       * @default
       */
      unit: string;
      /**
       * Taxable
       * @default true
       */
      taxable: boolean;
      /**
       * Optional
       * @default false
       */
      optional: boolean;
      /**
       * Selected
       * @description Whether an optional line is included.
       * @default false
       */
      selected: boolean;
      lightType?: components['schemas']['LightType'] | null;
      /** Inventoryitemid */
      inventoryItemId?: string | null;
      /**
       * Designid
       * @description The design that added this line.
       */
      designId?: string | null;
      /**
       * Hasrenewalprice
       * @description The price already leaves out lights that the client owns.
       * @default false
       */
      hasRenewalPrice: boolean;
    };
    /** LinkOut */
    LinkOut: {
      target: components['schemas']['LinkTarget'];
      /** Day */
      day: string | null;
      report: components['schemas']['ReportName'] | null;
      /**
       * Fromdate
       * @description With `toDate`, a report's range.
       */
      fromDate: string | null;
      /** Todate */
      toDate: string | null;
    };
    /**
     * LinkTarget
     * @enum {string}
     */
    LinkTarget:
      | 'calendar'
      | 'unscheduled'
      | 'unpaid_invoices'
      | 'overdue_invoices'
      | 'pipeline'
      | 'inventory'
      | 'low_stock'
      | 'report';
    /** LinkTargetOut */
    LinkTargetOut: {
      /** Estimateid */
      estimateId: string | null;
      /** Invoiceid */
      invoiceId: string | null;
      /** Designid */
      designId: string | null;
    };
    /** LocationCreate */
    LocationCreate: {
      /** Name */
      name: string;
      /** @default warehouse */
      kind: components['schemas']['LocationKind'];
    };
    /**
     * LocationKind
     * @enum {string}
     */
    LocationKind: 'warehouse' | 'truck';
    /** LocationOut */
    LocationOut: {
      /** Name */
      name: string;
      /** @default warehouse */
      kind: components['schemas']['LocationKind'];
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /** Version */
      version: number;
    };
    /** LocationUpdate */
    LocationUpdate: {
      /**
       * Version
       * @description The version that was loaded. A stale one gets 409.
       */
      version?: number | null;
      /** Name */
      name?: string | null;
      kind?: components['schemas']['LocationKind'] | null;
    };
    /** MeasuredLine */
    MeasuredLine: {
      /**
       * Name
       * @default
       */
      name: string;
      /** Points */
      points: [number, number][];
      /**
       * Referenceindex
       * @description The reference that measures it.
       * @default 0
       */
      referenceIndex: number;
      /**
       * Overridefeet
       * @description A typed true length.
       */
      overrideFeet: number | null;
      /** Feet */
      feet: number;
    };
    /** MeasurementCreate */
    MeasurementCreate: {
      /**
       * Propertyid
       * Format: uuid
       */
      propertyId: string;
      /**
       * Photokey
       * Format: uuid
       */
      photoKey: string;
      /** References */
      references: components['schemas']['ScaleReference-Input'][];
      /** Lines */
      lines: components['schemas']['TracedLine'][];
    };
    /** MeasurementOut */
    MeasurementOut: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /** Version */
      version: number;
      /**
       * Propertyid
       * Format: uuid
       */
      propertyId: string;
      photo: components['schemas']['MediaOut'];
      /** References */
      references: components['schemas']['ScaleReference-Output'][];
      /** Lines */
      lines: components['schemas']['MeasuredLine'][];
      /** Scalefeetperpx */
      scaleFeetPerPx: number;
      /** Totalfeet */
      totalFeet: number;
      /**
       * Createdat
       * Format: date-time
       */
      createdAt: string;
    };
    /** MeasurementUpdate */
    MeasurementUpdate: {
      /**
       * Version
       * @description The version that was loaded. A stale one gets 409.
       */
      version?: number | null;
      /** References */
      references?: components['schemas']['ScaleReference-Input'][] | null;
      /** Lines */
      lines?: components['schemas']['TracedLine'][] | null;
    };
    /**
     * MediaKind
     * @enum {string}
     */
    MediaKind: 'photo' | 'video';
    /** MediaOut */
    MediaOut: {
      /**
       * Key
       * Format: uuid
       */
      key: string;
      kind: components['schemas']['MediaKind'];
      /** Width */
      width: number;
      /** Height */
      height: number;
      /** Url */
      readonly url: string;
      /** Thumbnailurl */
      readonly thumbnailUrl: string | null;
    };
    /**
     * MediaSize
     * @enum {string}
     */
    MediaSize: 'full' | 'thumbnail';
    /** MemberNameOut */
    MemberNameOut: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /** Name */
      name: string;
    };
    /** MessageContent */
    MessageContent: {
      /**
       * Body
       * @default
       */
      body: string;
      /** Attachments */
      attachments?: components['schemas']['AttachmentIn'][];
    };
    /** MessageCreate */
    MessageCreate: {
      /**
       * Body
       * @default
       */
      body: string;
      /** Attachments */
      attachments?: components['schemas']['AttachmentIn'][];
      /**
       * Clientid
       * Format: uuid
       */
      clientId: string;
    };
    /**
     * MessageKind
     * @enum {string}
     */
    MessageKind: 'chat' | 'change_request' | 'problem_report';
    /** MessageOut */
    MessageOut: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /**
       * Clientid
       * Format: uuid
       */
      clientId: string;
      kind: components['schemas']['MessageKind'];
      /** Isfromclient */
      isFromClient: boolean;
      sender: components['schemas']['SenderOut'] | null;
      /** Body */
      body: string;
      /** Attachments */
      attachments: components['schemas']['AttachmentOut'][];
      /**
       * Sentat
       * Format: date-time
       */
      sentAt: string;
      /** Readat */
      readAt: string | null;
    };
    /** MonthlyRevenueOut */
    MonthlyRevenueOut: {
      /**
       * Month
       * Format: date
       * @description The first day of the month.
       */
      month: string;
      /** Amount */
      amount: number;
    };
    /** Move */
    Move: {
      /**
       * Jobid
       * Format: uuid
       */
      jobId: string;
      /** Version */
      version: number;
      /**
       * Start
       * Format: date-time
       * @description Without an offset, a wall-clock time in the company's time zone.
       */
      start: string;
      /**
       * End
       * Format: date-time
       * @description Without an offset, a wall-clock time in the company's time zone.
       */
      end: string;
      /** Crewid */
      crewId: string | null;
      /** Routeposition */
      routePosition?: number | null;
    };
    /** MoveOut */
    MoveOut: {
      /**
       * Jobid
       * Format: uuid
       */
      jobId: string;
      /** Version */
      version: number;
      /**
       * Start
       * Format: date-time
       * @description Without an offset, a wall-clock time in the company's time zone.
       */
      start: string;
      /**
       * End
       * Format: date-time
       * @description Without an offset, a wall-clock time in the company's time zone.
       */
      end: string;
      /** Crewid */
      crewId: string | null;
      /** Routeposition */
      routePosition: number | null;
      type: components['schemas']['JobType'];
      /** Clientname */
      clientName: string;
      /** Previousstart */
      previousStart: string | null;
      /** Warnings */
      warnings: components['schemas']['WarningOut'][];
    };
    /** MovementClientOut */
    MovementClientOut: {
      /** Name */
      name: string;
    };
    /** MovementJobOut */
    MovementJobOut: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      client: components['schemas']['MovementClientOut'];
      /** Start */
      start: string | null;
    };
    /**
     * MovementKind
     * @enum {string}
     */
    MovementKind: 'receipt' | 'transfer' | 'usage' | 'adjustment';
    /** MovementOut */
    MovementOut: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      kind: components['schemas']['MovementKind'];
      /**
       * Itemid
       * Format: uuid
       */
      itemId: string;
      item: components['schemas']['InventoryItemSummaryOut'];
      /** Fromlocationid */
      fromLocationId: string | null;
      fromLocation: components['schemas']['LocationOut'] | null;
      /** Tolocationid */
      toLocationId: string | null;
      toLocation: components['schemas']['LocationOut'] | null;
      /** Qty */
      qty: number;
      /** Shortfallqty */
      shortfallQty: number;
      /** Isjobchanged */
      isJobChanged: boolean;
      /** Needsreview */
      needsReview: boolean;
      user: components['schemas']['WorkerOut'];
      /** @description Null for crew members who are not on the job. */
      job: components['schemas']['MovementJobOut'] | null;
      /** Note */
      note: string;
      /**
       * At
       * Format: date-time
       */
      at: string;
    };
    /** MovesIn */
    MovesIn: {
      /** Moves */
      moves: components['schemas']['Move'][];
    };
    /** MovesOut */
    MovesOut: {
      /** Moves */
      moves: components['schemas']['MoveOut'][];
      /** Sendsemails */
      sendsEmails: boolean;
    };
    /** NoteCreate */
    NoteCreate: {
      /**
       * Clientid
       * Format: uuid
       */
      clientId: string;
      /** Text */
      text: string;
    };
    /** NoteUpdate */
    NoteUpdate: {
      /**
       * Version
       * @description The version that was loaded. A stale one gets 409.
       */
      version?: number | null;
      /** Text */
      text: string;
    };
    /** NotificationCountsOut */
    NotificationCountsOut: {
      /** Unread */
      unread: number;
    };
    /**
     * NotificationKind
     * @enum {string}
     */
    NotificationKind:
      | 'message'
      | 'problem_reported'
      | 'proposal_viewed'
      | 'proposal_signed'
      | 'proposal_declined'
      | 'design_approved'
      | 'payment_received'
      | 'refund_failed'
      | 'schedule_changed'
      | 'job_done'
      | 'job_removed'
      | 'mail_failed';
    /** NotificationOut */
    NotificationOut: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      kind: components['schemas']['NotificationKind'];
      /** Recordid */
      recordId: string | null;
      /** Title */
      title: string;
      /** Body */
      body: string;
      /**
       * Createdat
       * Format: date-time
       */
      createdAt: string;
      /** Readat */
      readAt: string | null;
    };
    /** OnboardingOut */
    OnboardingOut: {
      /** Url */
      url: string;
    };
    /** OpportunityDetailOut */
    OpportunityDetailOut: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /**
       * Clientid
       * Format: uuid
       */
      clientId: string;
      /** Propertyid */
      propertyId: string | null;
      client: components['schemas']['ClientSummaryOut'];
      property: components['schemas']['PropertySummaryOut'] | null;
      stage: components['schemas']['Stage'];
      /** Value */
      value: number;
      /**
       * Stagechangedat
       * Format: date-time
       */
      stageChangedAt: string;
      /**
       * Updatedat
       * Format: date-time
       */
      updatedAt: string;
      /** Followupdate */
      followUpDate: string | null;
      /** Lostreason */
      lostReason: string;
      /** Version */
      version: number;
      leadSource: components['schemas']['LeadSource'] | null;
      /** Ownerid */
      ownerId: string | null;
      owner: components['schemas']['MemberNameOut'] | null;
      /** Notes */
      notes: string;
      /** History */
      history: components['schemas']['StageChangeOut'][];
    };
    /** OpportunityMove */
    OpportunityMove: {
      stage: components['schemas']['Stage'];
      /**
       * Lostreason
       * @description Required when the stage is lost.
       * @default
       */
      lostReason: string;
    };
    /** OpportunityOut */
    OpportunityOut: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /**
       * Clientid
       * Format: uuid
       */
      clientId: string;
      /** Propertyid */
      propertyId: string | null;
      client: components['schemas']['ClientSummaryOut'];
      property: components['schemas']['PropertySummaryOut'] | null;
      stage: components['schemas']['Stage'];
      /** Value */
      value: number;
      /**
       * Stagechangedat
       * Format: date-time
       */
      stageChangedAt: string;
      /**
       * Updatedat
       * Format: date-time
       */
      updatedAt: string;
      /** Followupdate */
      followUpDate: string | null;
      /** Lostreason */
      lostReason: string;
    };
    /** OpportunityUpdate */
    OpportunityUpdate: {
      /**
       * Version
       * @description The version that was loaded. A stale one gets 409.
       */
      version?: number | null;
      /** Value */
      value?: number | null;
      /** Propertyid */
      propertyId?: string | null;
      leadSource?: components['schemas']['LeadSource'] | null;
      /** Ownerid */
      ownerId?: string | null;
      /** Notes */
      notes?: string | null;
      /** Followupdate */
      followUpDate?: string | null;
    };
    /**
     * Ownership
     * @description Whether the company keeps the lights or the client buys them.
     * @enum {string}
     */
    Ownership: 'leased' | 'sold';
    /** Page[ActivityOut] */
    Page_ActivityOut_: {
      /** Items */
      items: components['schemas']['ActivityOut'][];
      /** Nextcursor */
      nextCursor: string | null;
    };
    /** Page[BinMovementOut] */
    Page_BinMovementOut_: {
      /** Items */
      items: components['schemas']['BinMovementOut'][];
      /** Nextcursor */
      nextCursor: string | null;
    };
    /** Page[CheckoutOut] */
    Page_CheckoutOut_: {
      /** Items */
      items: components['schemas']['CheckoutOut'][];
      /** Nextcursor */
      nextCursor: string | null;
    };
    /** Page[ClientOut] */
    Page_ClientOut_: {
      /** Items */
      items: components['schemas']['ClientOut'][];
      /** Nextcursor */
      nextCursor: string | null;
    };
    /** Page[CrewOut] */
    Page_CrewOut_: {
      /** Items */
      items: components['schemas']['CrewOut'][];
      /** Nextcursor */
      nextCursor: string | null;
    };
    /** Page[DesignOut] */
    Page_DesignOut_: {
      /** Items */
      items: components['schemas']['DesignOut'][];
      /** Nextcursor */
      nextCursor: string | null;
    };
    /** Page[EstimateSummaryOut] */
    Page_EstimateSummaryOut_: {
      /** Items */
      items: components['schemas']['EstimateSummaryOut'][];
      /** Nextcursor */
      nextCursor: string | null;
    };
    /** Page[ImportEntryOut] */
    Page_ImportEntryOut_: {
      /** Items */
      items: components['schemas']['ImportEntryOut'][];
      /** Nextcursor */
      nextCursor: string | null;
    };
    /** Page[InventoryItemOut] */
    Page_InventoryItemOut_: {
      /** Items */
      items: components['schemas']['InventoryItemOut'][];
      /** Nextcursor */
      nextCursor: string | null;
    };
    /** Page[InvoiceSummaryOut] */
    Page_InvoiceSummaryOut_: {
      /** Items */
      items: components['schemas']['InvoiceSummaryOut'][];
      /** Nextcursor */
      nextCursor: string | null;
    };
    /** Page[JobLabourOut] */
    Page_JobLabourOut_: {
      /** Items */
      items: components['schemas']['JobLabourOut'][];
      /** Nextcursor */
      nextCursor: string | null;
    };
    /** Page[JobOut] */
    Page_JobOut_: {
      /** Items */
      items: components['schemas']['JobOut'][];
      /** Nextcursor */
      nextCursor: string | null;
    };
    /** Page[LocationOut] */
    Page_LocationOut_: {
      /** Items */
      items: components['schemas']['LocationOut'][];
      /** Nextcursor */
      nextCursor: string | null;
    };
    /** Page[MeasurementOut] */
    Page_MeasurementOut_: {
      /** Items */
      items: components['schemas']['MeasurementOut'][];
      /** Nextcursor */
      nextCursor: string | null;
    };
    /** Page[MessageOut] */
    Page_MessageOut_: {
      /** Items */
      items: components['schemas']['MessageOut'][];
      /** Nextcursor */
      nextCursor: string | null;
    };
    /** Page[MovementOut] */
    Page_MovementOut_: {
      /** Items */
      items: components['schemas']['MovementOut'][];
      /** Nextcursor */
      nextCursor: string | null;
    };
    /** Page[NotificationOut] */
    Page_NotificationOut_: {
      /** Items */
      items: components['schemas']['NotificationOut'][];
      /** Nextcursor */
      nextCursor: string | null;
    };
    /** Page[OpportunityOut] */
    Page_OpportunityOut_: {
      /** Items */
      items: components['schemas']['OpportunityOut'][];
      /** Nextcursor */
      nextCursor: string | null;
    };
    /** Page[PaymentOut] */
    Page_PaymentOut_: {
      /** Items */
      items: components['schemas']['PaymentOut'][];
      /** Nextcursor */
      nextCursor: string | null;
    };
    /** Page[PortalInvoiceSummaryOut] */
    Page_PortalInvoiceSummaryOut_: {
      /** Items */
      items: components['schemas']['PortalInvoiceSummaryOut'][];
      /** Nextcursor */
      nextCursor: string | null;
    };
    /** Page[ProductOut] */
    Page_ProductOut_: {
      /** Items */
      items: components['schemas']['ProductOut'][];
      /** Nextcursor */
      nextCursor: string | null;
    };
    /** Page[ProjectOut] */
    Page_ProjectOut_: {
      /** Items */
      items: components['schemas']['ProjectOut'][];
      /** Nextcursor */
      nextCursor: string | null;
    };
    /** Page[ProjectTypeOut] */
    Page_ProjectTypeOut_: {
      /** Items */
      items: components['schemas']['ProjectTypeOut'][];
      /** Nextcursor */
      nextCursor: string | null;
    };
    /** Page[PropertyOut] */
    Page_PropertyOut_: {
      /** Items */
      items: components['schemas']['PropertyOut'][];
      /** Nextcursor */
      nextCursor: string | null;
    };
    /** Page[ProposalSummaryOut] */
    Page_ProposalSummaryOut_: {
      /** Items */
      items: components['schemas']['ProposalSummaryOut'][];
      /** Nextcursor */
      nextCursor: string | null;
    };
    /** Page[SeasonHomeOut] */
    Page_SeasonHomeOut_: {
      /** Items */
      items: components['schemas']['SeasonHomeOut'][];
      /** Nextcursor */
      nextCursor: string | null;
    };
    /** Page[StorageBinOut] */
    Page_StorageBinOut_: {
      /** Items */
      items: components['schemas']['StorageBinOut'][];
      /** Nextcursor */
      nextCursor: string | null;
    };
    /** Page[TaxEntryOut] */
    Page_TaxEntryOut_: {
      /** Items */
      items: components['schemas']['TaxEntryOut'][];
      /** Nextcursor */
      nextCursor: string | null;
    };
    /** Page[ThreadOut] */
    Page_ThreadOut_: {
      /** Items */
      items: components['schemas']['ThreadOut'][];
      /** Nextcursor */
      nextCursor: string | null;
    };
    /** Page[TimeEntryOut] */
    Page_TimeEntryOut_: {
      /** Items */
      items: components['schemas']['TimeEntryOut'][];
      /** Nextcursor */
      nextCursor: string | null;
    };
    /** Page[TimesheetEntryOut] */
    Page_TimesheetEntryOut_: {
      /** Items */
      items: components['schemas']['TimesheetEntryOut'][];
      /** Nextcursor */
      nextCursor: string | null;
    };
    /** Page[UnscheduledJobOut] */
    Page_UnscheduledJobOut_: {
      /** Items */
      items: components['schemas']['UnscheduledJobOut'][];
      /** Nextcursor */
      nextCursor: string | null;
    };
    /** Page[UserOut] */
    Page_UserOut_: {
      /** Items */
      items: components['schemas']['UserOut'][];
      /** Nextcursor */
      nextCursor: string | null;
    };
    /** Palette */
    'Palette-Input': {
      /**
       * Colour
       * @default warm_white
       * @enum {string}
       */
      colour:
        | 'warm_white'
        | 'cool_white'
        | 'red'
        | 'green'
        | 'blue'
        | 'amber'
        | 'orange'
        | 'yellow'
        | 'purple'
        | 'pink'
        | 'teal'
        | 'candy_cane'
        | 'multicolour'
        | 'red_green'
        | 'winter'
        | 'patriotic'
        | 'halloween'
        | 'custom';
      /**
       * Customcolours
       * @description The sequence of bulbs when colour is custom.
       */
      customColours?: (
        | 'warm_white'
        | 'cool_white'
        | 'red'
        | 'green'
        | 'blue'
        | 'amber'
        | 'orange'
        | 'yellow'
        | 'purple'
        | 'pink'
        | 'teal'
      )[];
      /**
       * Pattern
       * @default solid
       * @enum {string}
       */
      pattern: 'solid' | 'alternating' | 'blocks';
    };
    /** Palette */
    'Palette-Output': {
      /**
       * Colour
       * @default warm_white
       * @enum {string}
       */
      colour:
        | 'warm_white'
        | 'cool_white'
        | 'red'
        | 'green'
        | 'blue'
        | 'amber'
        | 'orange'
        | 'yellow'
        | 'purple'
        | 'pink'
        | 'teal'
        | 'candy_cane'
        | 'multicolour'
        | 'red_green'
        | 'winter'
        | 'patriotic'
        | 'halloween'
        | 'custom';
      /**
       * Customcolours
       * @description The sequence of bulbs when colour is custom.
       */
      customColours: (
        | 'warm_white'
        | 'cool_white'
        | 'red'
        | 'green'
        | 'blue'
        | 'amber'
        | 'orange'
        | 'yellow'
        | 'purple'
        | 'pink'
        | 'teal'
      )[];
      /**
       * Pattern
       * @default solid
       * @enum {string}
       */
      pattern: 'solid' | 'alternating' | 'blocks';
    };
    /** PaymentCreate */
    PaymentCreate: {
      /** Amount */
      amount: number;
      /**
       * Method
       * @enum {string}
       */
      method: 'cash' | 'check';
      /** Checkno */
      checkNo?: string | null;
      /**
       * Note
       * @default
       */
      note: string;
    };
    /**
     * PaymentEntryOut
     * @description The part of a payment that its client sees.
     */
    PaymentEntryOut: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      kind: components['schemas']['PaymentKind'];
      /** Amount */
      amount: number;
      method: components['schemas']['PaymentMethod'];
      status: components['schemas']['PaymentStatus'];
      /** Isdeposit */
      isDeposit: boolean;
      /** Isreversed */
      isReversed: boolean;
      /** Checkno */
      checkNo: string | null;
      /** Cardlabel */
      cardLabel: string | null;
      /** Hasreceipt */
      hasReceipt: boolean;
      /**
       * At
       * Format: date-time
       */
      at: string;
    };
    /**
     * PaymentKind
     * @enum {string}
     */
    PaymentKind: 'payment' | 'reversal' | 'refund' | 'failed_refund';
    /**
     * PaymentMethod
     * @enum {string}
     */
    PaymentMethod: 'card' | 'cash' | 'check';
    /** PaymentOut */
    PaymentOut: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      kind: components['schemas']['PaymentKind'];
      /** Amount */
      amount: number;
      method: components['schemas']['PaymentMethod'];
      status: components['schemas']['PaymentStatus'];
      /** Isdeposit */
      isDeposit: boolean;
      /** Isreversed */
      isReversed: boolean;
      /** Checkno */
      checkNo: string | null;
      /** Cardlabel */
      cardLabel: string | null;
      /** Hasreceipt */
      hasReceipt: boolean;
      /**
       * At
       * Format: date-time
       */
      at: string;
      /**
       * Invoiceid
       * Format: uuid
       */
      invoiceId: string;
      /**
       * Clientid
       * Format: uuid
       */
      clientId: string;
      client: components['schemas']['ClientSummaryOut'];
      invoice: components['schemas']['DocumentNumberOut'];
      /** Note */
      note: string;
      /** Credit */
      credit: number;
      /** Refunded */
      refunded: number;
      /** Refundable */
      refundable: number;
      /** Providerref */
      providerRef: string | null;
      /** Reversespaymentid */
      reversesPaymentId: string | null;
    };
    /**
     * PaymentStatus
     * @enum {string}
     */
    PaymentStatus: 'pending' | 'succeeded' | 'failed' | 'refunded';
    /** PersonHoursOut */
    PersonHoursOut: {
      user: components['schemas']['WorkerOut'];
      /** Minutes */
      minutes: number;
      /**
       * Dailyminutes
       * @description From Sunday to Saturday.
       */
      dailyMinutes: number[];
    };
    /** PhotoSharing */
    PhotoSharing: {
      /**
       * Sharedphotoids
       * @description The job's other photos are hidden from the client.
       */
      sharedPhotoIds: string[];
    };
    /** PlannedDayOut */
    PlannedDayOut: {
      /**
       * Date
       * Format: date
       */
      date: string;
      /**
       * Crewid
       * Format: uuid
       */
      crewId: string;
      /** @description Where the crew starts and ends. */
      base: components['schemas']['Coordinates'] | null;
      /** Stops */
      stops: components['schemas']['StopOut'][];
      /** Driveminutes */
      driveMinutes: number;
      /** Returndriveminutes */
      returnDriveMinutes: number;
      /** Departure */
      departure: string | null;
      /**
       * Finish
       * @description When the crew is back.
       */
      finish: string | null;
      /** Overtimeminutes */
      overtimeMinutes: number;
      /**
       * Newjobids
       * @description The other stops are already booked.
       */
      newJobIds: string[];
    };
    /** PortalDepositOut */
    PortalDepositOut: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /** Number */
      number: number;
      client: components['schemas']['ClientNameOut'];
      property: components['schemas']['PropertyPictureOut'] | null;
      project: components['schemas']['ProjectNumberOut'] | null;
      /** Total */
      total: number;
      /** Sentat */
      sentAt: string | null;
      status: components['schemas']['EstimateStatus'];
      /** Supersedesestimateid */
      supersedesEstimateId: string | null;
      /** Supersededbyestimateid */
      supersededByEstimateId: string | null;
      /** Deposit */
      deposit: number;
    };
    /** PortalDesignContentOut */
    PortalDesignContentOut: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /**
       * Propertyid
       * Format: uuid
       */
      propertyId: string;
      photo: components['schemas']['MediaOut'];
      mockup: components['schemas']['MediaOut'];
      /** Frames */
      frames: components['schemas']['MediaOut'][];
      timing: components['schemas']['TimingOut'] | null;
      lightType: components['schemas']['LightType'];
      /**
       * Colour
       * @enum {string}
       */
      colour:
        | 'warm_white'
        | 'cool_white'
        | 'red'
        | 'green'
        | 'blue'
        | 'amber'
        | 'orange'
        | 'yellow'
        | 'purple'
        | 'pink'
        | 'teal'
        | 'candy_cane'
        | 'multicolour'
        | 'red_green'
        | 'winter'
        | 'patriotic'
        | 'halloween'
        | 'custom';
      animation: components['schemas']['Animation'];
      /** Approvedat */
      approvedAt: string | null;
      /**
       * Renderid
       * Format: uuid
       */
      renderId: string;
      property: components['schemas']['PropertyPictureOut'];
      video: components['schemas']['MediaOut'] | null;
    };
    /** PortalDesignOut */
    PortalDesignOut: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /**
       * Propertyid
       * Format: uuid
       */
      propertyId: string;
      photo: components['schemas']['MediaOut'];
      mockup: components['schemas']['MediaOut'];
      /** Frames */
      frames: components['schemas']['MediaOut'][];
      timing: components['schemas']['TimingOut'] | null;
      lightType: components['schemas']['LightType'];
      /**
       * Colour
       * @enum {string}
       */
      colour:
        | 'warm_white'
        | 'cool_white'
        | 'red'
        | 'green'
        | 'blue'
        | 'amber'
        | 'orange'
        | 'yellow'
        | 'purple'
        | 'pink'
        | 'teal'
        | 'candy_cane'
        | 'multicolour'
        | 'red_green'
        | 'winter'
        | 'patriotic'
        | 'halloween'
        | 'custom';
      animation: components['schemas']['Animation'];
      /** Approvedat */
      approvedAt: string | null;
      /**
       * Renderid
       * Format: uuid
       */
      renderId: string;
      property: components['schemas']['PropertyPictureOut'];
      video: components['schemas']['MediaOut'] | null;
      company: components['schemas']['CompanyProfileOut'];
    };
    /** PortalHomeOut */
    PortalHomeOut: {
      company: components['schemas']['CompanyProfileOut'];
      /** @description That of a proposal, or of a design. */
      property: components['schemas']['PropertyPictureOut'] | null;
      /** Awaitingdesigns */
      awaitingDesigns: components['schemas']['PortalDesignContentOut'][];
      /** Approveddesigns */
      approvedDesigns: components['schemas']['PortalDesignContentOut'][];
      /** Unsignedproposals */
      unsignedProposals: components['schemas']['ProposalSummaryOut'][];
      /**
       * Uninvoiceddeposits
       * @description Approved proposals that ask for a deposit and have no invoice yet.
       */
      uninvoicedDeposits: components['schemas']['PortalDepositOut'][];
      /** Unpaidinvoices */
      unpaidInvoices: components['schemas']['PortalInvoiceSummaryOut'][];
      nextVisit: components['schemas']['PortalVisitOut'] | null;
      /**
       * Sharedphotos
       * @description The latest job photos, newest first.
       */
      sharedPhotos: components['schemas']['MediaOut'][];
    };
    /** PortalInvoiceOut */
    PortalInvoiceOut: {
      /** Items */
      items: components['schemas']['PricedLineItem'][];
      /** Taxrate */
      taxRate: number;
      /** Depositpct */
      depositPct: number;
      /** Discountpct */
      discountPct: number;
      /** Discountamount */
      discountAmount: number;
      /** Subtotal */
      subtotal: number;
      /** Discount */
      discount: number;
      /** Tax */
      tax: number;
      /** Total */
      total: number;
      /** Deposit */
      deposit: number;
      /** Notes */
      notes: string;
      status: components['schemas']['InvoiceStatus'];
      /** Paid */
      paid: number;
      /**
       * Credited
       * @description Refunded money that the client is not asked to pay again.
       */
      credited: number;
      /**
       * Depositdue
       * @description The whole deposit, paid or not.
       */
      depositDue: number;
      /** Duedate */
      dueDate: string | null;
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /** Number */
      number: number;
      client: components['schemas']['ClientNameOut'];
      property: components['schemas']['PropertyPictureOut'] | null;
      project: components['schemas']['ProjectNumberOut'] | null;
      /** Sentat */
      sentAt: string | null;
      /** Estimateid */
      estimateId: string | null;
      /** Jobs */
      jobs: components['schemas']['JobSummaryOut'][];
      company: components['schemas']['CompanyProfileOut'];
      /** Paymentinstructions */
      paymentInstructions: string;
      /** Payments */
      payments: components['schemas']['PaymentEntryOut'][];
      /** Balance */
      readonly balance: number;
      /**
       * Overpaid
       * @description Card money beyond what is owed, for an admin to refund.
       */
      readonly overpaid: number;
      /** Isdepositoutstanding */
      readonly isDepositOutstanding: boolean;
      /**
       * Duenow
       * @description The rest of the deposit until that is paid, and then the balance.
       */
      readonly dueNow: number;
    };
    /** PortalInvoiceSummaryOut */
    PortalInvoiceSummaryOut: {
      status: components['schemas']['InvoiceStatus'];
      /** Total */
      total: number;
      /** Paid */
      paid: number;
      /**
       * Credited
       * @description Refunded money that the client is not asked to pay again.
       */
      credited: number;
      /**
       * Depositdue
       * @description The whole deposit, paid or not.
       */
      depositDue: number;
      /** Duedate */
      dueDate: string | null;
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /** Number */
      number: number;
      client: components['schemas']['ClientNameOut'];
      property: components['schemas']['PropertyPictureOut'] | null;
      project: components['schemas']['ProjectNumberOut'] | null;
      /** Sentat */
      sentAt: string | null;
      /** Estimateid */
      estimateId: string | null;
      /** Balance */
      readonly balance: number;
      /**
       * Overpaid
       * @description Card money beyond what is owed, for an admin to refund.
       */
      readonly overpaid: number;
      /** Isdepositoutstanding */
      readonly isDepositOutstanding: boolean;
      /**
       * Duenow
       * @description The rest of the deposit until that is paid, and then the balance.
       */
      readonly dueNow: number;
    };
    /** PortalPropertyOut */
    PortalPropertyOut: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /** Address */
      address: string;
    };
    /** PortalVisitOut */
    PortalVisitOut: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      type: components['schemas']['JobType'];
      status: components['schemas']['JobStatus'];
      /** Start */
      start: string | null;
      /** End */
      end: string | null;
      property: components['schemas']['PropertyPictureOut'] | null;
    };
    /** PricedLineItem */
    PricedLineItem: {
      /** Description */
      description: string;
      /** Qty */
      qty: number;
      /** Unitprice */
      unitPrice: number;
      /**
       * Unit
       * @default
       */
      unit: string;
      /**
       * Taxable
       * @default true
       */
      taxable: boolean;
      /**
       * Optional
       * @default false
       */
      optional: boolean;
      /**
       * Selected
       * @description Whether an optional line is included.
       * @default false
       */
      selected: boolean;
      lightType: components['schemas']['LightType'] | null;
      /** Inventoryitemid */
      inventoryItemId: string | null;
      /**
       * Designid
       * @description The design that added this line.
       */
      designId: string | null;
      /**
       * Hasrenewalprice
       * @description The price already leaves out lights that the client owns.
       * @default false
       */
      hasRenewalPrice: boolean;
      /** Linetotal */
      lineTotal: number;
    };
    /** ProblemReportCreate */
    ProblemReportCreate: {
      /** Body */
      body: string;
      /** Attachments */
      attachments?: components['schemas']['AttachmentIn'][];
      /** Propertyid */
      propertyId?: string | null;
    };
    /** ProductCreate */
    ProductCreate: {
      /** Name */
      name: string;
      /**
       * Unit
       * @default each
       */
      unit: string;
      /** Unitprice */
      unitPrice: number;
      /** Renewalprice */
      renewalPrice?: number | null;
      /**
       * Taxable
       * @default true
       */
      taxable: boolean;
      lightType?: components['schemas']['LightType'] | null;
      /** Inventoryitemid */
      inventoryItemId?: string | null;
    };
    /** ProductOut */
    ProductOut: {
      /** Name */
      name: string;
      /**
       * Unit
       * @default each
       */
      unit: string;
      /** Unitprice */
      unitPrice: number;
      /** Renewalprice */
      renewalPrice: number | null;
      /**
       * Taxable
       * @default true
       */
      taxable: boolean;
      lightType: components['schemas']['LightType'] | null;
      /** Inventoryitemid */
      inventoryItemId: string | null;
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /** Version */
      version: number;
    };
    /** ProductUpdate */
    ProductUpdate: {
      /**
       * Version
       * @description The version that was loaded. A stale one gets 409.
       */
      version?: number | null;
      /** Name */
      name?: string | null;
      /** Unit */
      unit?: string | null;
      /** Unitprice */
      unitPrice?: number | null;
      /** Renewalprice */
      renewalPrice?: number | null;
      /** Taxable */
      taxable?: boolean | null;
      lightType?: components['schemas']['LightType'] | null;
      /** Inventoryitemid */
      inventoryItemId?: string | null;
    };
    /** ProfileOut */
    ProfileOut: {
      user: components['schemas']['UserOut'];
      company: components['schemas']['CompanyProfileOut'];
      /** Accounts */
      accounts: components['schemas']['AccountOut'][];
    };
    /** ProjectCreate */
    ProjectCreate: {
      /**
       * Clientid
       * Format: uuid
       */
      clientId: string;
      /** Projecttypeid */
      projectTypeId?: string | null;
    };
    /** ProjectNumberOut */
    ProjectNumberOut: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /** Number */
      number: number;
    };
    /** ProjectOut */
    ProjectOut: {
      /**
       * Clientid
       * Format: uuid
       */
      clientId: string;
      /** Projecttypeid */
      projectTypeId: string | null;
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /** Number */
      number: number;
      projectType: components['schemas']['ProjectTypeOut'] | null;
    };
    /** ProjectResultOut */
    ProjectResultOut: {
      /**
       * Clientid
       * Format: uuid
       */
      clientId: string;
      /** Projecttypeid */
      projectTypeId: string | null;
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /** Number */
      number: number;
      projectType: components['schemas']['ProjectTypeOut'] | null;
      client: components['schemas']['ClientSummaryOut'];
    };
    /** ProjectTypeCreate */
    ProjectTypeCreate: {
      /** Name */
      name: string;
      /** Taxrate */
      taxRate?: number | null;
    };
    /** ProjectTypeOut */
    ProjectTypeOut: {
      /** Name */
      name: string;
      /** Taxrate */
      taxRate: number | null;
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /** Version */
      version: number;
    };
    /** ProjectTypeUpdate */
    ProjectTypeUpdate: {
      /**
       * Version
       * @description The version that was loaded. A stale one gets 409.
       */
      version?: number | null;
      /** Name */
      name?: string | null;
      /** Taxrate */
      taxRate?: number | null;
    };
    /** PropertyCountsOut */
    PropertyCountsOut: {
      /** Needspin */
      needsPin: number;
    };
    /** PropertyCreate */
    PropertyCreate: {
      /**
       * Clientid
       * Format: uuid
       */
      clientId: string;
      /** Address */
      address: string;
      /** Lat */
      lat?: number | null;
      /** Lng */
      lng?: number | null;
      /** Photokeys */
      photoKeys?: string[];
    };
    /** PropertyDraft */
    PropertyDraft: {
      /** Address */
      address: string;
      /** Lat */
      lat: number | null;
      /** Lng */
      lng: number | null;
      /** Binnumbers */
      binNumbers: string[] | null;
      /** Lastseasonprice */
      lastSeasonPrice: number | null;
    };
    /** PropertyOut */
    PropertyOut: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /** Address */
      address: string;
      /** Lat */
      lat: number | null;
      /** Lng */
      lng: number | null;
      coverPhoto: components['schemas']['MediaOut'] | null;
      /** Version */
      version: number;
      /**
       * Clientid
       * Format: uuid
       */
      clientId: string;
      client: components['schemas']['ClientSummaryOut'];
      /** Photos */
      photos: components['schemas']['MediaOut'][];
    };
    /** PropertyPhotoCreate */
    PropertyPhotoCreate: {
      /**
       * Key
       * Format: uuid
       */
      key: string;
    };
    /** PropertyPictureOut */
    PropertyPictureOut: {
      /** Address */
      address: string;
      coverPhoto: components['schemas']['MediaOut'] | null;
    };
    /** PropertySummaryOut */
    PropertySummaryOut: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /** Address */
      address: string;
      /** Lat */
      lat: number | null;
      /** Lng */
      lng: number | null;
      coverPhoto: components['schemas']['MediaOut'] | null;
    };
    /** PropertyUpdate */
    PropertyUpdate: {
      /**
       * Version
       * @description The version that was loaded. A stale one gets 409.
       */
      version?: number | null;
      /** Address */
      address?: string | null;
      /** Lat */
      lat?: number | null;
      /** Lng */
      lng?: number | null;
      /**
       * Photokeys
       * @description Replaces the photos. Without a design, the first is the cover.
       */
      photoKeys?: string[] | null;
    };
    /** ProposalApproval */
    ProposalApproval: {
      /** Revision */
      revision: number;
      signature: components['schemas']['SignatureIn'];
      /**
       * Selecteditemindexes
       * @description The optional items to include. Defaults to those already selected.
       */
      selectedItemIndexes?: number[] | null;
    };
    /** ProposalDecline */
    ProposalDecline: {
      /**
       * Reason
       * @default
       */
      reason: string;
    };
    /** ProposalInvoiceOut */
    ProposalInvoiceOut: {
      status: components['schemas']['InvoiceStatus'];
      /** Total */
      total: number;
      /** Paid */
      paid: number;
      /**
       * Credited
       * @description Refunded money that the client is not asked to pay again.
       */
      credited: number;
      /**
       * Depositdue
       * @description The whole deposit, paid or not.
       */
      depositDue: number;
      /** Duedate */
      dueDate: string | null;
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /** Number */
      number: number;
      /** Balance */
      readonly balance: number;
      /**
       * Overpaid
       * @description Card money beyond what is owed, for an admin to refund.
       */
      readonly overpaid: number;
      /** Isdepositoutstanding */
      readonly isDepositOutstanding: boolean;
      /**
       * Duenow
       * @description The rest of the deposit until that is paid, and then the balance.
       */
      readonly dueNow: number;
    };
    /** ProposalOut */
    ProposalOut: {
      /** Items */
      items: components['schemas']['PricedLineItem'][];
      /** Taxrate */
      taxRate: number;
      /** Depositpct */
      depositPct: number;
      /** Discountpct */
      discountPct: number;
      /** Discountamount */
      discountAmount: number;
      /** Subtotal */
      subtotal: number;
      /** Discount */
      discount: number;
      /** Tax */
      tax: number;
      /** Total */
      total: number;
      /** Deposit */
      deposit: number;
      /** Notes */
      notes: string;
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /** Number */
      number: number;
      client: components['schemas']['ClientNameOut'];
      property: components['schemas']['PropertyPictureOut'] | null;
      project: components['schemas']['ProjectNumberOut'] | null;
      /** Sentat */
      sentAt: string | null;
      status: components['schemas']['EstimateStatus'];
      /** Supersedesestimateid */
      supersedesEstimateId: string | null;
      /** Supersededbyestimateid */
      supersededByEstimateId: string | null;
      /** Revision */
      revision: number;
      /** Season */
      season: number;
      ownership: components['schemas']['Ownership'];
      /** Isrenewal */
      isRenewal: boolean;
      /** Discountdeadline */
      discountDeadline: string | null;
      /** Terms */
      terms: string;
      signature: components['schemas']['SignatureOut'] | null;
      /** Designs */
      designs: components['schemas']['DesignPictureOut'][];
      /** Jobs */
      jobs: components['schemas']['JobSummaryOut'][];
      company: components['schemas']['CompanyProfileOut'];
      invoice: components['schemas']['ProposalInvoiceOut'] | null;
    };
    /** ProposalSentOut */
    ProposalSentOut: {
      /** Proposalurl */
      proposalUrl: string;
      /** Emailedto */
      emailedTo: string | null;
    };
    /** ProposalSummaryOut */
    ProposalSummaryOut: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /** Number */
      number: number;
      client: components['schemas']['ClientNameOut'];
      property: components['schemas']['PropertyPictureOut'] | null;
      project: components['schemas']['ProjectNumberOut'] | null;
      /** Total */
      total: number;
      /** Sentat */
      sentAt: string | null;
      status: components['schemas']['EstimateStatus'];
      /** Supersedesestimateid */
      supersedesEstimateId: string | null;
      /** Supersededbyestimateid */
      supersededByEstimateId: string | null;
    };
    /** ReceiptCreate */
    ReceiptCreate: {
      /**
       * Itemid
       * Format: uuid
       */
      itemId: string;
      /**
       * Note
       * @default
       */
      note: string;
      /**
       * Locationid
       * Format: uuid
       */
      locationId: string;
      /** Qty */
      qty: number;
    };
    /** RefundCreate */
    RefundCreate: {
      /** Amount */
      amount: number;
      /** Reason */
      reason: string;
      /**
       * Iscredited
       * @description False adds the amount to the balance.
       * @default true
       */
      isCredited: boolean;
    };
    /** ReminderQuery */
    ReminderQuery: {
      /**
       * Season
       * @description The year of the season's holidays.
       */
      season: number;
    };
    /** RemindersOut */
    RemindersOut: {
      /** Remindercount */
      reminderCount: number;
    };
    /** RenderCreate */
    RenderCreate: {
      /**
       * Colour
       * @default warm_white
       * @enum {string}
       */
      colour:
        | 'warm_white'
        | 'cool_white'
        | 'red'
        | 'green'
        | 'blue'
        | 'amber'
        | 'orange'
        | 'yellow'
        | 'purple'
        | 'pink'
        | 'teal'
        | 'candy_cane'
        | 'multicolour'
        | 'red_green'
        | 'winter'
        | 'patriotic'
        | 'halloween'
        | 'custom';
      /**
       * Customcolours
       * @description The sequence of bulbs when colour is custom.
       */
      customColours?: (
        | 'warm_white'
        | 'cool_white'
        | 'red'
        | 'green'
        | 'blue'
        | 'amber'
        | 'orange'
        | 'yellow'
        | 'purple'
        | 'pink'
        | 'teal'
      )[];
      /**
       * Pattern
       * @default solid
       * @enum {string}
       */
      pattern: 'solid' | 'alternating' | 'blocks';
      /** @default c9 */
      lightType: components['schemas']['LightType'];
      /** @default none */
      animation: components['schemas']['Animation'];
      /** References */
      references?: components['schemas']['ScaleReference-Input'][];
      /** Lines */
      lines?: components['schemas']['SceneLine-Input'][];
      /** Trees */
      trees?: components['schemas']['SceneTree-Input'][];
      /** Wreaths */
      wreaths?: components['schemas']['SceneWreath-Input'][];
      /**
       * Windows
       * @description A point in each.
       */
      windows?: [number, number][];
      /**
       * Photokey
       * Format: uuid
       */
      photoKey: string;
    };
    /** RenderOut */
    RenderOut: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      status: components['schemas']['TaskStatus'];
      /**
       * Code
       * @description Why it failed.
       */
      code: string | null;
      /**
       * Message
       * @description Why it failed, in words for users.
       */
      message: string | null;
      /** @description The request, with any suggested lines. */
      scene: components['schemas']['DesignScene'];
      /** Mockupkey */
      mockupKey: string | null;
      mockup: components['schemas']['MediaOut'] | null;
      /** Frames */
      frames: components['schemas']['MediaOut'][];
      timing: components['schemas']['TimingOut'] | null;
    };
    /** RenewableOut */
    RenewableOut: {
      /** Season */
      season: number;
      /** Homecount */
      homeCount: number;
    };
    /** RenewalBatchOut */
    RenewalBatchOut: {
      /** Season */
      season: number;
      /** Createdcount */
      createdCount: number;
      /** Emailedcount */
      emailedCount: number;
      /**
       * Skippedcount
       * @description Requested homes that cannot be renewed, or were.
       */
      skippedCount: number;
      /** Total */
      total: number;
    };
    /** RenewalCreate */
    RenewalCreate: {
      /**
       * Season
       * @description The year of the season's holidays.
       */
      season: number;
      /**
       * Pricechangepct
       * @default 0
       */
      priceChangePct: number;
      /**
       * Discountpct
       * @description The early-booking discount.
       * @default 0
       */
      discountPct: number;
      /**
       * Discountdeadline
       * @description The last day on which signing earns the discount.
       */
      discountDeadline?: string | null;
      /** Homes */
      homes: components['schemas']['RenewalHome'][];
      /**
       * Notes
       * @description Shown on each proposal and in its email.
       * @default
       */
      notes: string;
    };
    /** RenewalHome */
    RenewalHome: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /**
       * Expectedtotal
       * @description The previewed total. A different one now gets 409.
       */
      expectedTotal?: number | null;
    };
    /** RenewalOfferOut */
    RenewalOfferOut: {
      /**
       * Id
       * Format: uuid
       * @description The home: a property's id, or the client's without one.
       */
      id: string;
      client: components['schemas']['ClientSummaryOut'];
      property: components['schemas']['PropertySummaryOut'] | null;
      /** Isimported */
      isImported: boolean;
      /**
       * Previoustotal
       * @description Last season's total, or the imported price.
       */
      previousTotal: number;
      ownership: components['schemas']['Ownership'];
      /**
       * Lacksrenewalprice
       * @description The client owns lights whose product has no renewal price.
       */
      lacksRenewalPrice: boolean;
      pricing: components['schemas']['DocumentPricingOut'];
    };
    /** RenewalPreviewOut */
    RenewalPreviewOut: {
      /** Offers */
      offers: components['schemas']['RenewalOfferOut'][];
      /**
       * Overflowcount
       * @description Further homes, listed once these have been sent.
       */
      overflowCount: number;
      /** Inactivecount */
      inactiveCount: number;
      /**
       * Estimatedcount
       * @description Homes that already have an estimate in the season.
       */
      estimatedCount: number;
    };
    /**
     * ReportName
     * @enum {string}
     */
    ReportName: 'revenue' | 'aging' | 'sales-tax' | 'win-rate' | 'crew-hours';
    /** RevenueFiguresOut */
    RevenueFiguresOut: {
      /**
       * Card
       * @default 0
       */
      card: number;
      /**
       * Cash
       * @default 0
       */
      cash: number;
      /**
       * Check
       * @default 0
       */
      check: number;
      /**
       * Amount
       * @description The three methods together, net of `returned`.
       * @default 0
       */
      amount: number;
      /**
       * Returned
       * @description Refunds and reversals, as a negative amount.
       * @default 0
       */
      returned: number;
      /**
       * Entrycount
       * @default 0
       */
      entryCount: number;
    };
    /** RevenueMonthOut */
    RevenueMonthOut: {
      /**
       * Card
       * @default 0
       */
      card: number;
      /**
       * Cash
       * @default 0
       */
      cash: number;
      /**
       * Check
       * @default 0
       */
      check: number;
      /**
       * Amount
       * @description The three methods together, net of `returned`.
       * @default 0
       */
      amount: number;
      /**
       * Returned
       * @description Refunds and reversals, as a negative amount.
       * @default 0
       */
      returned: number;
      /**
       * Entrycount
       * @default 0
       */
      entryCount: number;
      /**
       * Fromdate
       * Format: date
       * @description The month's first day within the range.
       */
      fromDate: string;
      /**
       * Todate
       * Format: date
       * @description The month's last day within the range.
       */
      toDate: string;
    };
    /** RevenueReportOut */
    RevenueReportOut: {
      /** Rows */
      rows: components['schemas']['RevenueMonthOut'][];
      total: components['schemas']['RevenueFiguresOut'];
    };
    /** ReversalCreate */
    ReversalCreate: {
      /** Reason */
      reason: string;
    };
    /**
     * ReviewFlag
     * @enum {string}
     */
    ReviewFlag:
      | 'too_far'
      | 'no_location'
      | 'no_pin'
      | 'left_open'
      | 'job_changed'
      | 'future_time'
      | 'late_clock_out'
      | 'overlap';
    /**
     * Role
     * @enum {string}
     */
    Role: 'admin' | 'staff' | 'crew' | 'client';
    /** RooflineOut */
    RooflineOut: {
      /** Points */
      points: [number, number][];
    };
    /** RooflineSearchOut */
    RooflineSearchOut: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      status: components['schemas']['TaskStatus'];
      /**
       * Code
       * @description Why it failed.
       */
      code: string | null;
      /**
       * Message
       * @description Why it failed, in words for users.
       */
      message: string | null;
      /** Lines */
      lines: components['schemas']['RooflineOut'][];
    };
    /** RooflineSnap */
    RooflineSnap: {
      /**
       * Photokey
       * Format: uuid
       */
      photoKey: string;
      /** Points */
      points: [[number, number], [number, number]];
    };
    /** RooflineSuggest */
    RooflineSuggest: {
      /**
       * Photokey
       * Format: uuid
       */
      photoKey: string;
    };
    /** RouteKey */
    RouteKey: {
      /**
       * Date
       * Format: date
       */
      date: string;
      /**
       * Crewid
       * Format: uuid
       */
      crewId: string;
    };
    /** RouteOptimizationOut */
    RouteOptimizationOut: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      status: components['schemas']['TaskStatus'];
      /**
       * Code
       * @description Why it failed.
       */
      code: string | null;
      /**
       * Message
       * @description Why it failed, in words for users.
       */
      message: string | null;
      /**
       * Date
       * Format: date
       */
      date: string;
      /**
       * Crewid
       * Format: uuid
       */
      crewId: string;
      /** Jobids */
      jobIds: string[];
      /** Driveminutes */
      driveMinutes: number | null;
      /**
       * Savedminutes
       * @description Negative if meeting the windows adds driving.
       */
      savedMinutes: number | null;
      /** Skipped */
      skipped: components['schemas']['SkippedJobOut'][];
    };
    /** RouteOut */
    RouteOut: {
      /**
       * Date
       * Format: date
       */
      date: string;
      /**
       * Crewid
       * Format: uuid
       */
      crewId: string;
      /** @description Where the crew starts and ends. */
      base: components['schemas']['Coordinates'] | null;
      /** Stops */
      stops: components['schemas']['StopOut'][];
      /** Driveminutes */
      driveMinutes: number;
      /** Returndriveminutes */
      returnDriveMinutes: number;
      /** Departure */
      departure: string | null;
      /**
       * Finish
       * @description When the crew is back.
       */
      finish: string | null;
      /** Overtimeminutes */
      overtimeMinutes: number;
      /** Jobids */
      jobIds: string[];
      /** Skipped */
      skipped: components['schemas']['SkippedJobOut'][];
    };
    /** RouteUpdate */
    RouteUpdate: {
      /**
       * Date
       * Format: date
       */
      date: string;
      /**
       * Crewid
       * Format: uuid
       */
      crewId: string;
      /**
       * Jobids
       * @description The stops, in their new order.
       */
      jobIds: string[];
    };
    /** SalesTaxReportOut */
    SalesTaxReportOut: {
      /** Rows */
      rows: components['schemas']['TaxRateOut'][];
      total: components['schemas']['TaxFiguresOut'];
    };
    /** SavedJobOut */
    SavedJobOut: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      type: components['schemas']['JobType'];
      status: components['schemas']['JobStatus'];
      /** Start */
      start: string | null;
      /** End */
      end: string | null;
      /**
       * Clientid
       * Format: uuid
       */
      clientId: string;
      /** Propertyid */
      propertyId: string | null;
      /** Projectid */
      projectId: string | null;
      /** Opportunityid */
      opportunityId: string | null;
      /** Version */
      version: number;
      /** Season */
      season: number;
      /** Durationminutes */
      durationMinutes: number;
      /** Footage */
      footage: number | null;
      /** Crewid */
      crewId: string | null;
      /** Crewids */
      crewIds: string[];
      /** Routeposition */
      routePosition: number | null;
      /** Earliestdate */
      earliestDate: string | null;
      /** Latestdate */
      latestDate: string | null;
      /** Notes */
      notes: string;
      crew: components['schemas']['CrewSummaryOut'] | null;
      client: components['schemas']['ClientSummaryOut'];
      property: components['schemas']['PropertySummaryOut'] | null;
      project: components['schemas']['ProjectNumberOut'] | null;
      /** Warnings */
      warnings: components['schemas']['WarningOut'][];
    };
    /**
     * ScaleReference
     * @description Something of known size, in pixels of the stored photo.
     *
     *     An edge has two points. A rectangle has four corners and a height, and corrects perspective.
     */
    'ScaleReference-Input': {
      /**
       * Name
       * @default
       */
      name: string;
      /** Points */
      points: [number, number][];
      /**
       * Feet
       * @description The edge's length, or the rectangle's width.
       */
      feet: number;
      /** Heightfeet */
      heightFeet?: number | null;
    };
    /**
     * ScaleReference
     * @description Something of known size, in pixels of the stored photo.
     *
     *     An edge has two points. A rectangle has four corners and a height, and corrects perspective.
     */
    'ScaleReference-Output': {
      /**
       * Name
       * @default
       */
      name: string;
      /** Points */
      points: [number, number][];
      /**
       * Feet
       * @description The edge's length, or the rectangle's width.
       */
      feet: number;
      /** Heightfeet */
      heightFeet: number | null;
    };
    /** SceneLine */
    'SceneLine-Input': {
      /**
       * Name
       * @default
       */
      name: string;
      /** Points */
      points: [number, number][];
      /**
       * Referenceindex
       * @description The reference that measures it.
       * @default 0
       */
      referenceIndex: number;
      /**
       * Overridefeet
       * @description A typed true length.
       */
      overrideFeet?: number | null;
      /**
       * Mount
       * @default roof
       * @enum {string}
       */
      mount: 'roof' | 'ground';
      /** @description Defaults to the design's. */
      lightType?: components['schemas']['LightType'] | null;
      /** @description Defaults to the design's colours. */
      palette?: components['schemas']['Palette-Input'] | null;
    };
    /** SceneLine */
    'SceneLine-Output': {
      /**
       * Name
       * @default
       */
      name: string;
      /** Points */
      points: [number, number][];
      /**
       * Referenceindex
       * @description The reference that measures it.
       * @default 0
       */
      referenceIndex: number;
      /**
       * Overridefeet
       * @description A typed true length.
       */
      overrideFeet: number | null;
      /**
       * Mount
       * @default roof
       * @enum {string}
       */
      mount: 'roof' | 'ground';
      /** @description Defaults to the design's. */
      lightType: components['schemas']['LightType'] | null;
      /** @description Defaults to the design's colours. */
      palette: components['schemas']['Palette-Output'] | null;
    };
    /**
     * SceneTree
     * @description A tree or bush. Without a typed size, the app estimates one from its outline.
     */
    'SceneTree-Input': {
      /** Points */
      points: [number, number][];
      /** @default mini */
      lightType: components['schemas']['LightType'];
      /** @description Defaults to the design's colours. */
      palette?: components['schemas']['Palette-Input'] | null;
      /** Heightfeet */
      heightFeet?: number | null;
      /** Circumferencefeet */
      circumferenceFeet?: number | null;
      /**
       * Wrapspacinginches
       * @default 6
       */
      wrapSpacingInches: number;
    };
    /**
     * SceneTree
     * @description A tree or bush. Without a typed size, the app estimates one from its outline.
     */
    'SceneTree-Output': {
      /** Points */
      points: [number, number][];
      /** @default mini */
      lightType: components['schemas']['LightType'];
      /** @description Defaults to the design's colours. */
      palette: components['schemas']['Palette-Output'] | null;
      /** Heightfeet */
      heightFeet: number | null;
      /** Circumferencefeet */
      circumferenceFeet: number | null;
      /**
       * Wrapspacinginches
       * @default 6
       */
      wrapSpacingInches: number;
    };
    /** SceneWreath */
    'SceneWreath-Input': {
      /** Center */
      center: [number, number];
      /**
       * Diameterinches
       * @default 36
       */
      diameterInches: number;
      /** @description Defaults to the design's colours. */
      palette?: components['schemas']['Palette-Input'] | null;
    };
    /** SceneWreath */
    'SceneWreath-Output': {
      /** Center */
      center: [number, number];
      /**
       * Diameterinches
       * @default 36
       */
      diameterInches: number;
      /** @description Defaults to the design's colours. */
      palette: components['schemas']['Palette-Output'] | null;
    };
    /** ScheduleOut */
    ScheduleOut: {
      /** Jobs */
      jobs: components['schemas']['CalendarJobOut'][];
      /** Unscheduledcount */
      unscheduledCount: number;
    };
    /** SearchResultsOut */
    SearchResultsOut: {
      /** Estimates */
      estimates: components['schemas']['EstimateSummaryOut'][];
      /** Invoices */
      invoices: components['schemas']['InvoiceSummaryOut'][];
      /** Projects */
      projects: components['schemas']['ProjectResultOut'][];
      /** Bins */
      bins: components['schemas']['StorageBinOut'][];
      /** Clients */
      clients: components['schemas']['ClientOut'][];
      /**
       * Hasmoreclients
       * @default false
       */
      hasMoreClients: boolean;
    };
    /** SeasonBoardOut */
    SeasonBoardOut: {
      /** Season */
      season: number;
      /**
       * Seasons
       * @description The seasons to choose from, oldest first.
       */
      seasons: number[];
      /** Homecounts */
      homeCounts: {
        [key: string]: number;
      };
      /**
       * Revenue
       * @description Signed estimates, after discounts and before tax.
       */
      revenue: number;
      /**
       * Previousrevenue
       * @description Last season's revenue, with imported prices.
       */
      previousRevenue: number;
      /**
       * Previoushomecount
       * @description Last season's homes that can return.
       */
      previousHomeCount: number;
      /**
       * Returnedhomecount
       * @description Those of them that have signed again.
       */
      returnedHomeCount: number;
      /** Unpaidbalance */
      unpaidBalance: number;
      /** @description The active clients' homes that still have no estimate. Null in a past season. */
      renewable: components['schemas']['RenewableOut'] | null;
    };
    /** SeasonHomeOut */
    SeasonHomeOut: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      client: components['schemas']['ClientSummaryOut'];
      property: components['schemas']['PropertySummaryOut'] | null;
      /** @description The furthest stage of its work. */
      stage: components['schemas']['HomeStage'] | null;
      /**
       * Total
       * @description Of its signed estimates, or else of its latest proposal.
       */
      total: number;
      /** Balance */
      balance: number;
      /** Estimateid */
      estimateId: string | null;
      /**
       * Invoiceid
       * @description An unpaid invoice.
       */
      invoiceId: string | null;
      /** Installid */
      installId: string | null;
      /** Installstart */
      installStart: string | null;
      /** Takedownid */
      takedownId: string | null;
      /** Takedownstart */
      takedownStart: string | null;
    };
    /** SeasonPlanCreate */
    SeasonPlanCreate: {
      /**
       * Jobtype
       * @enum {string}
       */
      jobType: 'install' | 'takedown';
      /**
       * Fromdate
       * Format: date
       */
      fromDate: string;
      /**
       * Todate
       * Format: date
       */
      toDate: string;
      /** Crewids */
      crewIds: string[];
    };
    /** SeasonPlanOut */
    SeasonPlanOut: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      status: components['schemas']['TaskStatus'];
      /**
       * Code
       * @description Why it failed.
       */
      code: string | null;
      /**
       * Message
       * @description Why it failed, in words for users.
       */
      message: string | null;
      jobType: components['schemas']['JobType'];
      /**
       * Fromdate
       * Format: date
       */
      fromDate: string;
      /**
       * Todate
       * Format: date
       */
      toDate: string;
      /** Crewids */
      crewIds: string[];
      /**
       * Days
       * @description Each crew's days that get a new job.
       */
      days: components['schemas']['PlannedDayOut'][];
      /** Skipped */
      skipped: components['schemas']['SkippedJobOut'][];
      /** Appliedat */
      appliedAt: string | null;
    };
    /**
     * SectionOut
     * @description One part of an answer: a sentence, and cards that repeat the rest of its text.
     */
    SectionOut: {
      /** Summary */
      summary: string;
      /** Figures */
      figures: components['schemas']['FigureOut'][];
      /** Clients */
      clients: components['schemas']['ClientOut'][];
      /** Jobs */
      jobs: components['schemas']['JobOut'][];
      /** Invoices */
      invoices: components['schemas']['InvoiceSummaryOut'][];
      /** Items */
      items: components['schemas']['InventoryItemOut'][];
      /** Choices */
      choices: components['schemas']['ChoiceOut'][];
      draftEstimate: components['schemas']['DraftEstimateOut'] | null;
      link: components['schemas']['LinkOut'] | null;
    };
    /** SenderOut */
    SenderOut: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /** Name */
      name: string;
    };
    /** SessionOut */
    SessionOut: {
      /** Token */
      token: string;
      role: components['schemas']['Role'];
    };
    /** SetupOut */
    SetupOut: {
      /** Hascontactdetails */
      hasContactDetails: boolean;
      /** Hastaxrate */
      hasTaxRate: boolean;
      /** Hasteam */
      hasTeam: boolean;
      /** Hasclient */
      hasClient: boolean;
      /** Haslead */
      hasLead: boolean;
    };
    /** SignatureIn */
    SignatureIn: {
      /** Name */
      name: string;
      /**
       * Strokes
       * @description In any coordinate space. Empty for a typed signature.
       */
      strokes?: [number, number][][];
    };
    /** SignatureOut */
    SignatureOut: {
      /** Name */
      name: string;
      image: components['schemas']['MediaOut'];
      /**
       * At
       * Format: date-time
       */
      at: string;
    };
    /**
     * SkipReason
     * @enum {string}
     */
    SkipReason:
      | 'no_coordinates'
      | 'window_conflict'
      | 'outside_dates'
      | 'install_unscheduled'
      | 'too_long'
      | 'no_capacity'
      | 'job_limit';
    /** SkippedJobOut */
    SkippedJobOut: {
      /**
       * Jobid
       * Format: uuid
       */
      jobId: string;
      type: components['schemas']['JobType'];
      /**
       * Clientid
       * Format: uuid
       */
      clientId: string;
      /** Clientname */
      clientName: string;
      /** Propertyid */
      propertyId: string | null;
      /** Address */
      address: string | null;
      reason: components['schemas']['SkipReason'];
      /** Message */
      message: string;
    };
    /**
     * Stage
     * @enum {string}
     */
    Stage: 'new' | 'contacted' | 'estimate_sent' | 'won' | 'lost';
    /** StageChangeOut */
    StageChangeOut: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      stage: components['schemas']['Stage'];
      /** Lostreason */
      lostReason: string;
      user: components['schemas']['MemberNameOut'] | null;
      /**
       * Createdat
       * Format: date-time
       */
      createdAt: string;
    };
    /** StageTotalOut */
    StageTotalOut: {
      /** Count */
      count: number;
      /** Value */
      value: number;
    };
    /** StartedCheckoutOut */
    StartedCheckoutOut: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /** Amount */
      amount: number;
      status: components['schemas']['CheckoutStatus'];
      /** Failurereason */
      failureReason: string | null;
      /**
       * Createdat
       * Format: date-time
       */
      createdAt: string;
      /**
       * Url
       * @description The processor's payment page, while status is open.
       */
      url: string;
    };
    /** StockOut */
    StockOut: {
      /**
       * Locationid
       * Format: uuid
       */
      locationId: string;
      location: components['schemas']['LocationOut'];
      /** Qty */
      qty: number;
    };
    /** StopOut */
    StopOut: {
      /**
       * Jobid
       * Format: uuid
       */
      jobId: string;
      type: components['schemas']['JobType'];
      /**
       * Clientid
       * Format: uuid
       */
      clientId: string;
      /** Clientname */
      clientName: string;
      /** Propertyid */
      propertyId: string | null;
      /** Address */
      address: string | null;
      status: components['schemas']['JobStatus'];
      location: components['schemas']['Coordinates'] | null;
      /**
       * Windowstart
       * Format: date-time
       */
      windowStart: string;
      /**
       * Windowend
       * Format: date-time
       */
      windowEnd: string;
      /**
       * Arrival
       * Format: date-time
       * @description When the work starts.
       */
      arrival: string;
      /** Durationminutes */
      durationMinutes: number;
      /**
       * Driveminutes
       * @description From the previous stop.
       */
      driveMinutes: number;
      /**
       * Lateminutes
       * @description How long the work runs past its window.
       */
      lateMinutes: number;
    };
    /** StorageBinCreate */
    StorageBinCreate: {
      /**
       * Propertyid
       * Format: uuid
       */
      propertyId: string;
      /**
       * Number
       * @description Defaults to the next free one.
       */
      number?: string | null;
      /**
       * Shelf
       * @default
       */
      shelf: string;
      /**
       * Contents
       * @default
       */
      contents: string;
      /** @default good */
      condition: components['schemas']['BinCondition'];
    };
    /** StorageBinOut */
    StorageBinOut: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /** Number */
      number: string;
      /** Shelf */
      shelf: string;
      /** Contents */
      contents: string;
      condition: components['schemas']['BinCondition'];
      status: components['schemas']['BinStatus'];
      /** Movedat */
      movedAt: string | null;
      /** Version */
      version: number;
      property: components['schemas']['BinPropertyOut'];
    };
    /** StorageBinUpdate */
    StorageBinUpdate: {
      /**
       * Version
       * @description The version that was loaded. A stale one gets 409.
       */
      version?: number | null;
      /** Number */
      number?: string | null;
      /** Shelf */
      shelf?: string | null;
      /** Contents */
      contents?: string | null;
      condition?: components['schemas']['BinCondition'] | null;
      status?: components['schemas']['BinStatus'] | null;
    };
    /**
     * TaskStatus
     * @enum {string}
     */
    TaskStatus: 'pending' | 'ready' | 'failed';
    /**
     * TaxEntryOut
     * @description An issued invoice, or the credit of a refund. A credit's amounts are negative.
     */
    TaxEntryOut: {
      /** Taxablesales */
      taxableSales: number;
      /** Nontaxablesales */
      nonTaxableSales: number;
      /** Tax */
      tax: number;
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /** Iscredit */
      isCredit: boolean;
      /**
       * At
       * Format: date-time
       */
      at: string;
      /** Taxrate */
      taxRate: number;
      /**
       * Invoiceid
       * Format: uuid
       */
      invoiceId: string;
      /** Invoicenumber */
      invoiceNumber: number;
      /** Clientname */
      clientName: string;
    };
    /** TaxFiguresOut */
    TaxFiguresOut: {
      /** Taxablesales */
      taxableSales: number;
      /** Nontaxablesales */
      nonTaxableSales: number;
      /** Tax */
      tax: number;
      /** Invoicecount */
      invoiceCount: number;
      /** Creditcount */
      creditCount: number;
    };
    /** TaxRateOut */
    TaxRateOut: {
      /** Taxablesales */
      taxableSales: number;
      /** Nontaxablesales */
      nonTaxableSales: number;
      /** Tax */
      tax: number;
      /** Invoicecount */
      invoiceCount: number;
      /** Creditcount */
      creditCount: number;
      /** Taxrate */
      taxRate: number;
    };
    /** ThreadOut */
    ThreadOut: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      client: components['schemas']['ClientSummaryOut'];
      /** Preview */
      preview: string;
      /** Islastfromclient */
      isLastFromClient: boolean;
      /**
       * Lastmessageat
       * Format: date-time
       */
      lastMessageAt: string;
      /** Unreadcount */
      unreadCount: number;
    };
    /** TimeEntryCreate */
    TimeEntryCreate: {
      /**
       * Id
       * Format: uuid
       * @description From the device. A replay returns the first record.
       */
      id?: string;
      /**
       * Jobid
       * Format: uuid
       */
      jobId: string;
      /**
       * Jobstart
       * @description The job's start as the device knew it; reveals a moved job.
       */
      jobStart?: string | null;
      /**
       * Clockin
       * Format: date-time
       */
      clockIn?: string;
      /** Lat */
      lat?: number | null;
      /** Lng */
      lng?: number | null;
      /** Accuracymeters */
      accuracyMeters?: number | null;
      /** Reason */
      reason?: string | null;
    };
    /** TimeEntryOut */
    TimeEntryOut: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /**
       * Jobid
       * Format: uuid
       */
      jobId: string;
      /**
       * Userid
       * Format: uuid
       */
      userId: string;
      user: components['schemas']['WorkerOut'];
      jobChange: components['schemas']['JobChange'] | null;
      /**
       * Createdat
       * Format: date-time
       * @description When the server received the record.
       */
      createdAt: string;
      /** Version */
      version: number;
      /**
       * Clockin
       * Format: date-time
       */
      clockIn: string;
      /** Clockout */
      clockOut: string | null;
      /** Deviceclockout */
      deviceClockOut: string | null;
      /** Clockoutreceivedat */
      clockOutReceivedAt: string | null;
      /** Lat */
      lat: number | null;
      /** Lng */
      lng: number | null;
      /** Accuracymeters */
      accuracyMeters: number | null;
      /** Distancemeters */
      distanceMeters: number | null;
      /** Reason */
      reason: string;
      /** Flags */
      flags: components['schemas']['ReviewFlag'][];
      /** Needsreview */
      needsReview: boolean;
    };
    /** TimeZonesOut */
    TimeZonesOut: {
      /** Names */
      names: string[];
    };
    /** TimesheetEntryCreate */
    TimesheetEntryCreate: {
      /**
       * Userid
       * Format: uuid
       */
      userId: string;
      /**
       * Jobid
       * Format: uuid
       */
      jobId: string;
      /**
       * Clockin
       * Format: date-time
       * @description Without an offset, a wall-clock time in the company's time zone.
       */
      clockIn: string;
      /**
       * Clockout
       * Format: date-time
       * @description Without an offset, a wall-clock time in the company's time zone.
       */
      clockOut: string;
      /** Reason */
      reason: string;
    };
    /** TimesheetEntryDetailOut */
    TimesheetEntryDetailOut: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /**
       * Jobid
       * Format: uuid
       */
      jobId: string;
      /**
       * Userid
       * Format: uuid
       */
      userId: string;
      user: components['schemas']['WorkerOut'];
      jobChange: components['schemas']['JobChange'] | null;
      /**
       * Createdat
       * Format: date-time
       * @description When the server received the record.
       */
      createdAt: string;
      /** Version */
      version: number;
      /**
       * Clockin
       * Format: date-time
       */
      clockIn: string;
      /** Clockout */
      clockOut: string | null;
      /** Deviceclockout */
      deviceClockOut: string | null;
      /** Clockoutreceivedat */
      clockOutReceivedAt: string | null;
      /** Lat */
      lat: number | null;
      /** Lng */
      lng: number | null;
      /** Accuracymeters */
      accuracyMeters: number | null;
      /** Distancemeters */
      distanceMeters: number | null;
      /** Reason */
      reason: string;
      /** Flags */
      flags: components['schemas']['ReviewFlag'][];
      /** Needsreview */
      needsReview: boolean;
      job: components['schemas']['WorkedJobOut'];
      /**
       * Minutes
       * @description Null until the entry has a clock-out.
       */
      minutes: number | null;
      /**
       * Isforgotten
       * @description Whether the entry is open but no longer running.
       */
      isForgotten: boolean;
      /** Audits */
      audits: components['schemas']['AuditOut'][];
    };
    /** TimesheetEntryOut */
    TimesheetEntryOut: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /**
       * Jobid
       * Format: uuid
       */
      jobId: string;
      /**
       * Userid
       * Format: uuid
       */
      userId: string;
      user: components['schemas']['WorkerOut'];
      jobChange: components['schemas']['JobChange'] | null;
      /**
       * Createdat
       * Format: date-time
       * @description When the server received the record.
       */
      createdAt: string;
      /** Version */
      version: number;
      /**
       * Clockin
       * Format: date-time
       */
      clockIn: string;
      /** Clockout */
      clockOut: string | null;
      /** Deviceclockout */
      deviceClockOut: string | null;
      /** Clockoutreceivedat */
      clockOutReceivedAt: string | null;
      /** Lat */
      lat: number | null;
      /** Lng */
      lng: number | null;
      /** Accuracymeters */
      accuracyMeters: number | null;
      /** Distancemeters */
      distanceMeters: number | null;
      /** Reason */
      reason: string;
      /** Flags */
      flags: components['schemas']['ReviewFlag'][];
      /** Needsreview */
      needsReview: boolean;
      job: components['schemas']['WorkedJobOut'];
      /**
       * Minutes
       * @description Null until the entry has a clock-out.
       */
      minutes: number | null;
      /**
       * Isforgotten
       * @description Whether the entry is open but no longer running.
       */
      isForgotten: boolean;
    };
    /** TimesheetOut */
    TimesheetOut: {
      /**
       * Weekstart
       * Format: date
       */
      weekStart: string;
      /** Minutes */
      minutes: number;
      /** People */
      people: components['schemas']['PersonHoursOut'][];
      /** Jobs */
      jobs: components['schemas']['JobHoursOut'][];
      /** Entries */
      entries: components['schemas']['TimesheetEntryOut'][];
    };
    /** TimingOut */
    TimingOut: {
      /**
       * Sequence
       * @description One loop, as indexes of frames.
       */
      sequence: number[];
      /**
       * Stepms
       * @description The duration of each crossfade.
       */
      stepMs: number;
    };
    /** ToolRequest */
    'ToolRequest-Input': {
      /** Name */
      name: string;
      /**
       * Arguments
       * @description A JSON object, as text.
       * @default {}
       */
      arguments: string;
    };
    /** ToolRequest */
    'ToolRequest-Output': {
      /** Name */
      name: string;
      /**
       * Arguments
       * @description A JSON object, as text.
       * @default {}
       */
      arguments: string;
    };
    /** TracedLine */
    TracedLine: {
      /**
       * Name
       * @default
       */
      name: string;
      /** Points */
      points: [number, number][];
      /**
       * Referenceindex
       * @description The reference that measures it.
       * @default 0
       */
      referenceIndex: number;
      /**
       * Overridefeet
       * @description A typed true length.
       */
      overrideFeet?: number | null;
    };
    /** TransferCreate */
    TransferCreate: {
      /**
       * Itemid
       * Format: uuid
       */
      itemId: string;
      /**
       * Note
       * @default
       */
      note: string;
      /**
       * Fromlocationid
       * Format: uuid
       */
      fromLocationId: string;
      /**
       * Tolocationid
       * Format: uuid
       */
      toLocationId: string;
      /** Qty */
      qty: number;
    };
    /**
     * Turn
     * @description A question and its answer, in the form that the model is given for a follow-up.
     */
    'Turn-Input': {
      /** Message */
      message: string;
      /** Calls */
      calls: components['schemas']['CompletedCall-Input'][];
      /** Reply */
      reply: string;
    };
    /**
     * Turn
     * @description A question and its answer, in the form that the model is given for a follow-up.
     */
    'Turn-Output': {
      /** Message */
      message: string;
      /** Calls */
      calls: components['schemas']['CompletedCall-Output'][];
      /** Reply */
      reply: string;
    };
    /** UnreadMessagesOut */
    UnreadMessagesOut: {
      /** Unread */
      unread: number;
    };
    /** UnscheduledJobOut */
    UnscheduledJobOut: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      type: components['schemas']['JobType'];
      status: components['schemas']['JobStatus'];
      /** Start */
      start: string | null;
      /** End */
      end: string | null;
      /**
       * Clientid
       * Format: uuid
       */
      clientId: string;
      /** Propertyid */
      propertyId: string | null;
      /** Projectid */
      projectId: string | null;
      /** Opportunityid */
      opportunityId: string | null;
      /** Version */
      version: number;
      /** Season */
      season: number;
      /** Durationminutes */
      durationMinutes: number;
      /** Footage */
      footage: number | null;
      /** Crewid */
      crewId: string | null;
      /** Crewids */
      crewIds: string[];
      /** Routeposition */
      routePosition: number | null;
      /** Earliestdate */
      earliestDate: string | null;
      /** Latestdate */
      latestDate: string | null;
      /** Notes */
      notes: string;
      crew: components['schemas']['CrewSummaryOut'] | null;
      client: components['schemas']['ClientSummaryOut'];
      property: components['schemas']['PropertySummaryOut'] | null;
      project: components['schemas']['ProjectNumberOut'] | null;
      /** @description Null if no deposit was asked for. */
      depositStatus: components['schemas']['DepositStatus'] | null;
    };
    /** UploadedMediaOut */
    UploadedMediaOut: {
      /**
       * Key
       * Format: uuid
       */
      key: string;
      kind: components['schemas']['MediaKind'];
      /** Width */
      width: number;
      /** Height */
      height: number;
      gps: components['schemas']['GpsPositionOut'] | null;
      /** Url */
      readonly url: string;
      /** Thumbnailurl */
      readonly thumbnailUrl: string | null;
    };
    /** UsageCreate */
    UsageCreate: {
      /**
       * Id
       * Format: uuid
       * @description From the device. A replay returns the first record.
       */
      id?: string;
      /**
       * Jobid
       * Format: uuid
       */
      jobId: string;
      /**
       * Jobstart
       * @description The job's start as the device knew it; reveals a moved job.
       */
      jobStart?: string | null;
      /**
       * Recordedat
       * Format: date-time
       */
      recordedAt?: string;
      /**
       * Itemid
       * Format: uuid
       */
      itemId: string;
      /**
       * Note
       * @default
       */
      note: string;
      /**
       * Locationid
       * Format: uuid
       */
      locationId: string;
      /** Qty */
      qty: number;
    };
    /** UserCreate */
    UserCreate: {
      /** Email */
      email: string;
      /** Name */
      name: string;
      /**
       * Role
       * @enum {string}
       */
      role: 'admin' | 'staff' | 'crew';
    };
    /** UserOut */
    UserOut: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /** Email */
      email: string;
      /** Name */
      name: string;
      role: components['schemas']['Role'];
      /** Clientid */
      clientId: string | null;
      /** Active */
      active: boolean;
      /** Lastsigninat */
      lastSignInAt: string | null;
    };
    /** UserUpdate */
    UserUpdate: {
      /** Name */
      name?: string | null;
      /** Role */
      role?: ('admin' | 'staff' | 'crew') | null;
      /** Active */
      active?: boolean | null;
    };
    /**
     * WarningKind
     * @enum {string}
     */
    WarningKind:
      | 'crew_double_booked'
      | 'member_double_booked'
      | 'takedown_before_install'
      | 'over_capacity'
      | 'day_off'
      | 'outside_client_dates';
    /** WarningOut */
    WarningOut: {
      kind: components['schemas']['WarningKind'];
      /** Message */
      message: string;
      /**
       * Jobid
       * @description The other job.
       */
      jobId: string | null;
    };
    /** WarningsOut */
    WarningsOut: {
      /** Warnings */
      warnings: components['schemas']['WarningOut'][];
    };
    /** WinFiguresOut */
    WinFiguresOut: {
      /** Leadcount */
      leadCount: number;
      /** Woncount */
      wonCount: number;
      /** Lostcount */
      lostCount: number;
      /** Opencount */
      openCount: number;
      /** Wonvalue */
      wonValue: number;
      /**
       * Winrate
       * @description Percent of won and lost leads that were won. Null without any.
       */
      readonly winRate: number | null;
    };
    /** WinRateReportOut */
    WinRateReportOut: {
      /** Rows */
      rows: components['schemas']['LeadSourceOut'][];
      total: components['schemas']['WinFiguresOut'];
    };
    /** WorkedJobOut */
    WorkedJobOut: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      type: components['schemas']['JobType'];
      client: components['schemas']['ClientSummaryOut'];
      property: components['schemas']['PropertySummaryOut'] | null;
    };
    /** WorkerOut */
    WorkerOut: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /** Name */
      name: string;
    };
  };
  responses: never;
  parameters: never;
  requestBodies: never;
  headers: never;
  pathItems: never;
}
export type $defs = Record<string, never>;
export interface operations {
  get_health: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': {
            [key: string]: string;
          };
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  request_code: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['CodeRequest'];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['CodeRequestOut'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  verify_code: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['CodeVerification'];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['SessionOut'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  get_profile: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ProfileOut'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  switch_account: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['AccountSwitch'];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['SessionOut'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  sign_out: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  get_company: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['CompanyOut'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  update_company: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['CompanyUpdate'];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['CompanyOut'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  list_time_zones: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['TimeZonesOut'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  get_company_logo: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        key: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  list_users: {
    parameters: {
      query?: {
        limit?: number;
        cursor?: string | null;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Page_UserOut_'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  create_user: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['UserCreate'];
      };
    };
    responses: {
      /** @description Successful Response */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['UserOut'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  update_user: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['UserUpdate'];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['UserOut'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  delete_own_sign_in: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  upload_media: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'multipart/form-data': components['schemas']['Body_upload_media'];
      };
    };
    responses: {
      /** @description Successful Response */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['UploadedMediaOut'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  get_media_file: {
    parameters: {
      query?: {
        size?: components['schemas']['MediaSize'];
        expires?: number;
        signature?: string | null;
      };
      header?: never;
      path: {
        key: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  list_clients: {
    parameters: {
      query?: {
        limit?: number;
        cursor?: string | null;
        status?: 'active' | 'inactive' | 'all';
        search?: string;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Page_ClientOut_'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  create_client: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['ClientCreate'];
      };
    };
    responses: {
      /** @description Successful Response */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ClientOut'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  get_client_counts: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ClientCountsOut'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  get_client: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ClientOut'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  delete_client: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  update_client: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['ClientUpdate'];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ClientOut'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  list_properties: {
    parameters: {
      query?: {
        limit?: number;
        cursor?: string | null;
        clientId?: string | null;
        /** @description Only active clients' unpinned properties. */
        needsPin?: boolean;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Page_PropertyOut_'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  create_property: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['PropertyCreate'];
      };
    };
    responses: {
      /** @description Successful Response */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['PropertyOut'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  get_property_counts: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['PropertyCountsOut'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  get_property: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['PropertyOut'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  delete_property: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  update_property: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['PropertyUpdate'];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['PropertyOut'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  add_property_photo: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['PropertyPhotoCreate'];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['PropertyOut'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  create_import: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'multipart/form-data': components['schemas']['Body_create_import'];
      };
    };
    responses: {
      /** @description Successful Response */
      202: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ImportOut'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  get_import: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ImportOut'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  update_import: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['ImportUpdate'];
      };
    };
    responses: {
      /** @description Successful Response */
      202: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ImportOut'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  list_import_entries: {
    parameters: {
      query?: {
        limit?: number;
        cursor?: string | null;
        outcome?: components['schemas']['EntryOutcome'] | null;
      };
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Page_ImportEntryOut_'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  commit_import: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      202: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ImportOut'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  list_measurements: {
    parameters: {
      query?: {
        limit?: number;
        cursor?: string | null;
        propertyId?: string | null;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Page_MeasurementOut_'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  create_measurement: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['MeasurementCreate'];
      };
    };
    responses: {
      /** @description Successful Response */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['MeasurementOut'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  get_measurement: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['MeasurementOut'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  delete_measurement: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  update_measurement: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['MeasurementUpdate'];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['MeasurementOut'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  suggest_rooflines: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['RooflineSuggest'];
      };
    };
    responses: {
      /** @description Successful Response */
      202: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['RooflineSearchOut'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  snap_roofline: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['RooflineSnap'];
      };
    };
    responses: {
      /** @description Successful Response */
      202: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['RooflineSearchOut'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  get_roofline_search: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['RooflineSearchOut'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  generate_design: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['RenderCreate'];
      };
    };
    responses: {
      /** @description Successful Response */
      202: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['RenderOut'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  get_render: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['RenderOut'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  list_designs: {
    parameters: {
      query?: {
        limit?: number;
        cursor?: string | null;
        propertyId?: string | null;
        clientId?: string | null;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Page_DesignOut_'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  create_design: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['DesignCreate'];
      };
    };
    responses: {
      /** @description Successful Response */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['DesignOut'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  get_design: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['DesignOut'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  delete_design: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  update_design: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['DesignUpdate'];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['DesignOut'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  send_design: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: {
      content: {
        'application/json': components['schemas']['DocumentSend'] | null;
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['DesignSentOut'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  revoke_design_links: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  attach_design_video: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['DesignVideoAttach'];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['DesignOut'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  list_products: {
    parameters: {
      query?: {
        limit?: number;
        cursor?: string | null;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Page_ProductOut_'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  create_product: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['ProductCreate'];
      };
    };
    responses: {
      /** @description Successful Response */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ProductOut'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  delete_product: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  update_product: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['ProductUpdate'];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ProductOut'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  list_project_types: {
    parameters: {
      query?: {
        limit?: number;
        cursor?: string | null;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Page_ProjectTypeOut_'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  create_project_type: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['ProjectTypeCreate'];
      };
    };
    responses: {
      /** @description Successful Response */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ProjectTypeOut'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  delete_project_type: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  update_project_type: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['ProjectTypeUpdate'];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ProjectTypeOut'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  list_projects: {
    parameters: {
      query?: {
        limit?: number;
        cursor?: string | null;
        clientId?: string | null;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Page_ProjectOut_'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  create_project: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['ProjectCreate'];
      };
    };
    responses: {
      /** @description Successful Response */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ProjectOut'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  list_opportunities: {
    parameters: {
      query?: {
        limit?: number;
        cursor?: string | null;
        clientId?: string | null;
        propertyId?: string | null;
        stage?: components['schemas']['Stage'] | null;
        /** @description Lists follow-ups up to today, the earliest first. */
        followUpDue?: boolean;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Page_OpportunityOut_'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  get_stage_totals: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': {
            [key: string]: components['schemas']['StageTotalOut'];
          };
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  get_opportunity: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['OpportunityDetailOut'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  update_opportunity: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['OpportunityUpdate'];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['OpportunityDetailOut'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  create_lead: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['LeadCreate'];
      };
    };
    responses: {
      /** @description Successful Response */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['OpportunityDetailOut'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  find_lead_duplicates: {
    parameters: {
      query?: {
        name?: string;
        phone?: string;
        email?: string;
        address?: string;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['DuplicateOut'][];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  move_opportunity: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['OpportunityMove'];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['OpportunityDetailOut'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  list_jobs: {
    parameters: {
      query?: {
        limit?: number;
        cursor?: string | null;
        clientId?: string | null;
        opportunityId?: string | null;
        /** @description A day in the company's time zone. */
        date?: string | null;
        crewId?: string | null;
        /** @description The first day to list. */
        fromDate?: string | null;
        /** @description The last day to list. */
        toDate?: string | null;
        unscheduled?: boolean;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Page_JobOut_'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  create_job: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['JobCreate'];
      };
    };
    responses: {
      /** @description Successful Response */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['SavedJobOut'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  check_booking: {
    parameters: {
      query: {
        clientId: string;
        propertyId?: string | null;
        type?: components['schemas']['JobType'];
        start?: string | null;
        end?: string | null;
        crewId?: string | null;
        earliestDate?: string | null;
        latestDate?: string | null;
        /** @description The job to move, if it exists. */
        jobId?: string | null;
        durationMinutes: number;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['WarningsOut'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  suggest_job_duration: {
    parameters: {
      query: {
        type: components['schemas']['JobType'];
        jobId?: string | null;
        crewId?: string | null;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['DurationOut'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  get_job: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['JobOut'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  update_job: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['JobUpdate'];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['SavedJobOut'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  cancel_job: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['JobOut'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  restore_job: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['JobOut'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  list_crews: {
    parameters: {
      query?: {
        limit?: number;
        cursor?: string | null;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Page_CrewOut_'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  create_crew: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['CrewCreate'];
      };
    };
    responses: {
      /** @description Successful Response */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['CrewOut'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  get_crew: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['CrewOut'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  delete_crew: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  update_crew: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['CrewUpdate'];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['CrewOut'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  get_crew_schedule: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['CrewScheduleOut'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  get_job_work: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['JobWorkOut'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  set_shared_photos: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['PhotoSharing'];
      };
    };
    responses: {
      /** @description Successful Response */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  add_job_note: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['JobNoteCreate'];
      };
    };
    responses: {
      /** @description Successful Response */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['JobNoteOut'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  add_job_photo: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'multipart/form-data': components['schemas']['JobPhotoCreate'];
      };
    };
    responses: {
      /** @description Successful Response */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['JobPhotoOut'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  mark_job_done: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['JobEventCreate'];
      };
    };
    responses: {
      /** @description Successful Response */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['JobEventOut'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  list_time_entries: {
    parameters: {
      query?: {
        limit?: number;
        cursor?: string | null;
        jobId?: string | null;
        userId?: string | null;
        needsReview?: boolean | null;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Page_TimeEntryOut_'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  clock_in: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['TimeEntryCreate'];
      };
    };
    responses: {
      /** @description Successful Response */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['TimeEntryOut'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  clock_out: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['ClockOutCreate'];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['TimeEntryOut'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  confirm_pin: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['TimeEntryOut'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  get_schedule: {
    parameters: {
      query: {
        fromDate: string;
        toDate: string;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ScheduleOut'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  list_unscheduled_jobs: {
    parameters: {
      query?: {
        limit?: number;
        cursor?: string | null;
        type?: components['schemas']['JobType'] | null;
        /** @description List the jobs that were sold for a later year instead. */
        laterSeason?: boolean;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Page_UnscheduledJobOut_'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  preview_rain_day: {
    parameters: {
      query: {
        date: string;
        /** @description Defaults to every crew. */
        crewId?: string | null;
        /** @description The day to move the jobs to. Without it, the following days are pushed along. */
        toDate?: string | null;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['MovesOut'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  preview_batch: {
    parameters: {
      query: {
        jobIds: string[];
        crewId: string;
        /** @description The first day to fill. */
        date: string;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['MovesOut'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  apply_moves: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['MovesIn'];
      };
    };
    responses: {
      /** @description Successful Response */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  get_route: {
    parameters: {
      query: {
        date: string;
        crewId: string;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['RouteOut'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  update_route: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['RouteUpdate'];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['RouteOut'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  optimize_route: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['RouteKey'];
      };
    };
    responses: {
      /** @description Successful Response */
      202: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['RouteOptimizationOut'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  get_route_optimization: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['RouteOptimizationOut'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  create_season_plan: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['SeasonPlanCreate'];
      };
    };
    responses: {
      /** @description Successful Response */
      202: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['SeasonPlanOut'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  get_season_plan: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['SeasonPlanOut'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  apply_season_plan: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['SeasonPlanOut'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  get_season_board: {
    parameters: {
      query?: {
        /** @description Defaults to the current season, or to the coming one if that has no work. */
        season?: number | null;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['SeasonBoardOut'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  list_season_homes: {
    parameters: {
      query: {
        limit?: number;
        cursor?: string | null;
        /** @description The year of the season's holidays. */
        season: number;
        stage: components['schemas']['HomeStage'];
        search?: string;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Page_SeasonHomeOut_'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  preview_renewals: {
    parameters: {
      query: {
        /** @description The year of the season's holidays. */
        season: number;
        priceChangePct?: number;
        /** @description The early-booking discount. */
        discountPct?: number;
        /** @description The last day on which signing earns the discount. */
        discountDeadline?: string | null;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['RenewalPreviewOut'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  send_renewals: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['RenewalCreate'];
      };
    };
    responses: {
      /** @description Successful Response */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['RenewalBatchOut'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  count_renewal_reminders: {
    parameters: {
      query: {
        /** @description The year of the season's holidays. */
        season: number;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['RemindersOut'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  send_renewal_reminders: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['ReminderQuery'];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['RemindersOut'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  list_estimates: {
    parameters: {
      query?: {
        limit?: number;
        cursor?: string | null;
        clientId?: string | null;
        opportunityId?: string | null;
        season?: number | null;
        /** @description A client's details or a document number. */
        search?: string;
        /** @description awaiting means sent or viewed. */
        status?: ('draft' | 'awaiting' | 'sent' | 'viewed' | 'approved' | 'declined') | null;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Page_EstimateSummaryOut_'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  create_estimate: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['EstimateCreate'];
      };
    };
    responses: {
      /** @description Successful Response */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['EstimateOut'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  get_estimate_counts: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['EstimateCountsOut'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  get_estimate: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['EstimateOut'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  delete_estimate: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  update_estimate: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['EstimateUpdate'];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['EstimateOut'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  preview_proposal: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ProposalOut'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  send_proposal: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: {
      content: {
        'application/json': components['schemas']['DocumentSend'] | null;
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ProposalSentOut'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  revoke_proposal_links: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  list_invoices: {
    parameters: {
      query?: {
        limit?: number;
        cursor?: string | null;
        clientId?: string | null;
        opportunityId?: string | null;
        season?: number | null;
        /** @description A client's details or a document number. */
        search?: string;
        estimateId?: string | null;
        jobId?: string | null;
        /** @description unpaid means sent or partial; overdue, unpaid past its due date. */
        status?:
          | ('draft' | 'unpaid' | 'overdue' | 'sent' | 'partial' | 'paid' | 'overpaid' | 'void')
          | null;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Page_InvoiceSummaryOut_'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  create_invoice: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['InvoiceCreate'];
      };
    };
    responses: {
      /** @description Successful Response */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['InvoiceOut'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  get_invoice_counts: {
    parameters: {
      query?: {
        clientId?: string | null;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['InvoiceCountsOut'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  create_estimate_invoice: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['InvoiceOut'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  get_invoice: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['InvoiceOut'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  update_invoice: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['InvoiceUpdate'];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['InvoiceOut'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  send_invoice: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: {
      content: {
        'application/json': components['schemas']['DocumentSend'] | null;
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['InvoiceSentOut'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  void_invoice: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['InvoiceOut'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  revoke_invoice_links: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  list_payments: {
    parameters: {
      query?: {
        limit?: number;
        cursor?: string | null;
        clientId?: string | null;
        /** @description Any day of a month. Lists the entries that make up its revenue. */
        month?: string | null;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Page_PaymentOut_'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  list_invoice_payments: {
    parameters: {
      query?: {
        limit?: number;
        cursor?: string | null;
      };
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Page_PaymentOut_'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  record_payment: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['PaymentCreate'];
      };
    };
    responses: {
      /** @description Successful Response */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['PaymentOut'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  reverse_payment: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['ReversalCreate'];
      };
    };
    responses: {
      /** @description Successful Response */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['PaymentOut'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  send_receipt: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  get_card_account: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['CardAccountOut'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  start_card_onboarding: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['OnboardingOut'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  refresh_card_account: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  list_card_attempts: {
    parameters: {
      query?: {
        limit?: number;
        cursor?: string | null;
      };
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Page_CheckoutOut_'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  refund_payment: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['RefundCreate'];
      };
    };
    responses: {
      /** @description Successful Response */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['PaymentOut'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  get_estimate_pdf: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/pdf': string;
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/pdf': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  get_invoice_pdf: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/pdf': string;
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/pdf': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  get_receipt_pdf: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/pdf': string;
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/pdf': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  get_portal_card_payment: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['CardPaymentOut'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  create_portal_checkout: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['CheckoutCreate'];
      };
    };
    responses: {
      /** @description Successful Response */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['StartedCheckoutOut'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  refresh_portal_checkout: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  get_portal_estimate_pdf: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/pdf': string;
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/pdf': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  get_portal_invoice_pdf: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/pdf': string;
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/pdf': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  get_portal_receipt_pdf: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
        payment_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/pdf': string;
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/pdf': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  get_portal_link: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['LinkTargetOut'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  get_portal_home: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['PortalHomeOut'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  list_portal_estimates: {
    parameters: {
      query?: {
        limit?: number;
        cursor?: string | null;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Page_ProposalSummaryOut_'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  get_portal_estimate: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ProposalOut'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  view_portal_estimate: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  approve_portal_estimate: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['ProposalApproval'];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ProposalOut'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  decline_portal_estimate: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['ProposalDecline'];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ProposalOut'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  create_portal_invoice: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['PortalInvoiceOut'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  list_portal_invoices: {
    parameters: {
      query?: {
        limit?: number;
        cursor?: string | null;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Page_PortalInvoiceSummaryOut_'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  get_portal_invoice: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['PortalInvoiceOut'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  list_threads: {
    parameters: {
      query?: {
        limit?: number;
        cursor?: string | null;
        unread?: boolean;
        search?: string;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Page_ThreadOut_'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  list_messages: {
    parameters: {
      query: {
        limit?: number;
        cursor?: string | null;
        clientId: string;
        changeRequestEstimateId?: string | null;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Page_MessageOut_'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  send_message: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['MessageCreate'];
      };
    };
    responses: {
      /** @description Successful Response */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['MessageOut'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  count_messages: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['UnreadMessagesOut'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  mark_messages_read: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  list_portal_messages: {
    parameters: {
      query?: {
        limit?: number;
        cursor?: string | null;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Page_MessageOut_'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  send_portal_message: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['MessageContent'];
      };
    };
    responses: {
      /** @description Successful Response */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['MessageOut'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  count_portal_messages: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['UnreadMessagesOut'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  mark_portal_messages_read: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  request_portal_change: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['ChangeRequestCreate'];
      };
    };
    responses: {
      /** @description Successful Response */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  list_portal_properties: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['PortalPropertyOut'][];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  report_portal_problem: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['ProblemReportCreate'];
      };
    };
    responses: {
      /** @description Successful Response */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['MessageOut'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  list_notifications: {
    parameters: {
      query?: {
        limit?: number;
        cursor?: string | null;
        unread?: boolean;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Page_NotificationOut_'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  count_notifications: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['NotificationCountsOut'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  mark_all_notifications_read: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  get_notification: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['NotificationOut'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  mark_notification_read: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  get_portal_design: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['PortalDesignOut'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  approve_portal_design: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['DesignApproval'];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['PortalDesignOut'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  list_inventory_items: {
    parameters: {
      query?: {
        limit?: number;
        cursor?: string | null;
        /** @description Part of a name or an SKU. */
        search?: string;
        lowStock?: boolean;
        /** @description Only the items in stock there. */
        locationId?: string | null;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Page_InventoryItemOut_'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  create_inventory_item: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['InventoryItemCreate'];
      };
    };
    responses: {
      /** @description Successful Response */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['InventoryItemOut'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  get_inventory_item: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['InventoryItemOut'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  archive_inventory_item: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  update_inventory_item: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['InventoryItemUpdate'];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['InventoryItemOut'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  list_locations: {
    parameters: {
      query?: {
        limit?: number;
        cursor?: string | null;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Page_LocationOut_'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  create_location: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['LocationCreate'];
      };
    };
    responses: {
      /** @description Successful Response */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['LocationOut'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  archive_location: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  update_location: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['LocationUpdate'];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['LocationOut'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  record_receipt: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['ReceiptCreate'];
      };
    };
    responses: {
      /** @description Successful Response */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['MovementOut'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  record_transfer: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['TransferCreate'];
      };
    };
    responses: {
      /** @description Successful Response */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['MovementOut'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  record_adjustment: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['AdjustmentCreate'];
      };
    };
    responses: {
      /** @description Successful Response */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['MovementOut'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  record_usage: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['UsageCreate'];
      };
    };
    responses: {
      /** @description Successful Response */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['MovementOut'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  list_movements: {
    parameters: {
      query?: {
        limit?: number;
        cursor?: string | null;
        itemId?: string | null;
        jobId?: string | null;
        needsReview?: boolean | null;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Page_MovementOut_'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  review_movement: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['MovementOut'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  get_inventory_demand: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['DemandOut'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  get_crew_stock: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['CrewStockOut'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  get_installation: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['InstallationOut'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  update_installation: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['InstallationUpdate'];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['InstallationOut'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  get_crew_installations: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['InstallationsOut'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  record_installation_edit: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['InstallationEditCreate'];
      };
    };
    responses: {
      /** @description Successful Response */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  list_storage_bins: {
    parameters: {
      query?: {
        limit?: number;
        cursor?: string | null;
        /** @description A bin's details, or its client's. */
        search?: string;
        propertyId?: string | null;
        filter?: components['schemas']['BinFilter'];
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Page_StorageBinOut_'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  create_storage_bin: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['StorageBinCreate'];
      };
    };
    responses: {
      /** @description Successful Response */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['StorageBinOut'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  get_storage_bin_counts: {
    parameters: {
      query?: {
        /** @description A bin's details, or its client's. */
        search?: string;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['BinCountsOut'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  get_bin_labels_pdf: {
    parameters: {
      query?: {
        /** @description A bin's details, or its client's. */
        search?: string;
        propertyId?: string | null;
        filter?: components['schemas']['BinFilter'];
        binId?: string | null;
        /** @description A PDF holds 200 labels at most. */
        offset?: number;
        /** @description The first unused label of the sheet. */
        startPosition?: number;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/pdf': string;
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/pdf': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  get_storage_bin: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['StorageBinOut'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  delete_storage_bin: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  update_storage_bin: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['StorageBinUpdate'];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['StorageBinOut'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  list_bin_movements: {
    parameters: {
      query?: {
        limit?: number;
        cursor?: string | null;
      };
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Page_BinMovementOut_'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  record_bin_movement: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['BinMovementCreate'];
      };
    };
    responses: {
      /** @description Successful Response */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['BinMovementOut'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  export_clients: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'text/csv': string;
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'text/csv': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  export_invoice_lines: {
    parameters: {
      query?: {
        /** @description Omit for no first day. */
        fromDate?: string | null;
        /** @description Omit for no last day. */
        toDate?: string | null;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'text/csv': string;
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'text/csv': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  export_payments: {
    parameters: {
      query?: {
        /** @description Omit for no first day. */
        fromDate?: string | null;
        /** @description Omit for no last day. */
        toDate?: string | null;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'text/csv': string;
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'text/csv': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  export_tax: {
    parameters: {
      query?: {
        /** @description Omit for no first day. */
        fromDate?: string | null;
        /** @description Omit for no last day. */
        toDate?: string | null;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'text/csv': string;
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'text/csv': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  list_export_archives: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ExportArchivesOut'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  request_export_archive: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      202: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ExportArchiveOut'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  get_export_archive: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ExportArchiveOut'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  create_export_archive_link: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ArchiveLinkOut'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  get_export_archive_file: {
    parameters: {
      query: {
        userId: string;
        expires: number;
        signature: string;
      };
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  get_timesheet: {
    parameters: {
      query?: {
        /** @description A day of the week; default today. */
        date?: string | null;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['TimesheetOut'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  export_timesheet: {
    parameters: {
      query?: {
        /** @description A day of the week; default today. */
        date?: string | null;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'text/csv': string;
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'text/csv': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  list_time_reviews: {
    parameters: {
      query?: {
        limit?: number;
        cursor?: string | null;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Page_TimesheetEntryOut_'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  add_timesheet_entry: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['TimesheetEntryCreate'];
      };
    };
    responses: {
      /** @description Successful Response */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['TimesheetEntryDetailOut'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  get_timesheet_entry: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['TimesheetEntryDetailOut'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  correct_time_entry: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['CorrectionCreate'];
      };
    };
    responses: {
      /** @description Successful Response */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['TimesheetEntryDetailOut'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  approve_time_entry: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['TimesheetEntryDetailOut'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  get_dashboard: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['DashboardOut'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  get_revenue_report: {
    parameters: {
      query?: {
        /** @description Omit for no first day. */
        fromDate?: string | null;
        /** @description Omit for no last day. */
        toDate?: string | null;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['RevenueReportOut'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  list_revenue_records: {
    parameters: {
      query?: {
        limit?: number;
        cursor?: string | null;
        /** @description Omit for no first day. */
        fromDate?: string | null;
        /** @description Omit for no last day. */
        toDate?: string | null;
        method?: components['schemas']['PaymentMethod'] | null;
        isReturned?: boolean | null;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Page_PaymentOut_'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  get_aging_report: {
    parameters: {
      query?: {
        /** @description Omit for no first day. */
        fromDate?: string | null;
        /** @description Omit for no last day. */
        toDate?: string | null;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['AgingReportOut'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  list_aging_records: {
    parameters: {
      query?: {
        limit?: number;
        cursor?: string | null;
        /** @description Omit for no first day. */
        fromDate?: string | null;
        /** @description Omit for no last day. */
        toDate?: string | null;
        bucket?: components['schemas']['AgeBucket'] | 'overdue' | null;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Page_InvoiceSummaryOut_'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  get_sales_tax_report: {
    parameters: {
      query?: {
        /** @description Omit for no first day. */
        fromDate?: string | null;
        /** @description Omit for no last day. */
        toDate?: string | null;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['SalesTaxReportOut'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  list_sales_tax_records: {
    parameters: {
      query?: {
        limit?: number;
        cursor?: string | null;
        /** @description Omit for no first day. */
        fromDate?: string | null;
        /** @description Omit for no last day. */
        toDate?: string | null;
        taxRate?: number | null;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Page_TaxEntryOut_'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  get_win_rate_report: {
    parameters: {
      query?: {
        /** @description Omit for no first day. */
        fromDate?: string | null;
        /** @description Omit for no last day. */
        toDate?: string | null;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['WinRateReportOut'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  list_win_rate_records: {
    parameters: {
      query?: {
        limit?: number;
        cursor?: string | null;
        /** @description Omit for no first day. */
        fromDate?: string | null;
        /** @description Omit for no last day. */
        toDate?: string | null;
        leadSource?: components['schemas']['LeadSource'] | 'none' | null;
        outcome?: ('won' | 'lost' | 'open') | null;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Page_OpportunityOut_'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  get_crew_hours_report: {
    parameters: {
      query?: {
        /** @description Omit for no first day. */
        fromDate?: string | null;
        /** @description Omit for no last day. */
        toDate?: string | null;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['CrewHoursReportOut'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  list_crew_hours_records: {
    parameters: {
      query?: {
        limit?: number;
        cursor?: string | null;
        /** @description Omit for no first day. */
        fromDate?: string | null;
        /** @description Omit for no last day. */
        toDate?: string | null;
        crewId?: string | 'none' | null;
        /** @description False lists the untimed jobs. */
        isTimed?: boolean;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Page_JobLabourOut_'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  export_report: {
    parameters: {
      query: {
        /** @description Omit for no first day. */
        fromDate?: string | null;
        /** @description Omit for no last day. */
        toDate?: string | null;
        report: components['schemas']['ReportName'];
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'text/csv': string;
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'text/csv': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  search_records: {
    parameters: {
      query: {
        text: string;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['SearchResultsOut'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  get_assistant: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['AssistantOut'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  ask_assistant: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['AssistantRequest'];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['AnswerOut'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  list_activities: {
    parameters: {
      query: {
        limit?: number;
        cursor?: string | null;
        clientId: string;
        kind?: components['schemas']['ActivityKind'] | null;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Page_ActivityOut_'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  create_note: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['NoteCreate'];
      };
    };
    responses: {
      /** @description Successful Response */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ActivityOut'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  delete_note: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  update_note: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['NoteUpdate'];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ActivityOut'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
}
