CREATE TYPE "public"."deletion_request_status" AS ENUM('received', 'done');--> statement-breakpoint
CREATE TYPE "public"."user_status" AS ENUM('active', 'disabled');--> statement-breakpoint
CREATE TYPE "public"."facility_type" AS ENUM('office', 'plant', 'warehouse', 'store', 'other');--> statement-breakpoint
CREATE TYPE "public"."category" AS ENUM('stationary_fuel', 'mobile_fuel', 'refrigerants', 'process_emissions', 'electricity', 'heating_cooling', 'flights', 'business_travel', 'waste', 'commuting', 'freight', 'purchased_goods', 'water', 'upstream_energy', 'sold_products');--> statement-breakpoint
CREATE TYPE "public"."import_status" AS ENUM('blocked', 'ready', 'committed', 'undone');--> statement-breakpoint
CREATE TYPE "public"."period_status" AS ENUM('open', 'locked');--> statement-breakpoint
CREATE TYPE "public"."standard" AS ENUM('GHG_PROTOCOL', 'ISO_14064_1');--> statement-breakpoint
CREATE TYPE "public"."report_status" AS ENUM('draft', 'submitted', 'approved', 'rejected', 'voided');--> statement-breakpoint
CREATE TABLE "companies" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"country" text NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "deletion_requests" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"status" "deletion_request_status" DEFAULT 'received' NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "deletion_requests_userId_unique" UNIQUE("user_id")
);
--> statement-breakpoint
CREATE TABLE "memberships" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"company_id" uuid NOT NULL,
	"can_view" boolean DEFAULT true NOT NULL,
	"can_edit" boolean DEFAULT false NOT NULL,
	"can_delete" boolean DEFAULT false NOT NULL,
	"can_export" boolean DEFAULT false NOT NULL,
	"is_admin" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"full_name" text NOT NULL,
	"password_hash" text NOT NULL,
	"status" "user_status" DEFAULT 'active' NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	"erased_at" timestamp with time zone,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "audit_events" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "audit_events_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"company_id" uuid NOT NULL,
	"actor_id" uuid,
	"subject_type" text NOT NULL,
	"subject_id" text NOT NULL,
	"action" text NOT NULL,
	"before" jsonb,
	"after" jsonb,
	"is_bulk" boolean DEFAULT false NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_attempts" (
	"key_hash" text PRIMARY KEY NOT NULL,
	"email_hash" text NOT NULL,
	"attempt_count" integer NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "token_pairs" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"session_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"predecessor_id" uuid,
	"access_token_hash" text NOT NULL,
	"refresh_token_hash" text NOT NULL,
	"access_expires_at" timestamp with time zone NOT NULL,
	"refresh_expires_at" timestamp with time zone NOT NULL,
	CONSTRAINT "token_pairs_accessTokenHash_unique" UNIQUE("access_token_hash"),
	CONSTRAINT "token_pairs_refreshTokenHash_unique" UNIQUE("refresh_token_hash")
);
--> statement-breakpoint
CREATE TABLE "confirmed_amounts" (
	"period_id" uuid NOT NULL,
	"finding_id" text NOT NULL,
	"amount" numeric NOT NULL,
	CONSTRAINT "confirmed_amounts_period_id_finding_id_amount_pk" PRIMARY KEY("period_id","finding_id","amount")
);
--> statement-breakpoint
CREATE TABLE "findings" (
	"period_id" uuid NOT NULL,
	"facility_id" uuid NOT NULL,
	"category" "category" NOT NULL,
	"id" text NOT NULL,
	"kind" text NOT NULL,
	"month_ordinal" integer NOT NULL,
	"factor_id" text NOT NULL,
	"details" jsonb NOT NULL,
	CONSTRAINT "findings_period_id_id_pk" PRIMARY KEY("period_id","id")
);
--> statement-breakpoint
CREATE TABLE "no_activity_marks" (
	"period_id" uuid NOT NULL,
	"facility_id" uuid NOT NULL,
	"category" "category" NOT NULL,
	"year" smallint NOT NULL,
	"month" smallint NOT NULL,
	CONSTRAINT "no_activity_marks_pk" PRIMARY KEY("period_id","facility_id","category","year","month")
);
--> statement-breakpoint
CREATE TABLE "stale_series" (
	"period_id" uuid NOT NULL,
	"facility_id" uuid NOT NULL,
	"category" "category" NOT NULL,
	"month" smallint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "deleted_entries" (
	"id" uuid PRIMARY KEY NOT NULL,
	"company_id" uuid NOT NULL
);
--> statement-breakpoint
CREATE TABLE "entries" (
	"id" uuid PRIMARY KEY NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "entries_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"company_id" uuid NOT NULL,
	"facility_id" uuid NOT NULL,
	"period_id" uuid NOT NULL,
	"factor_id" text NOT NULL,
	"scope" smallint NOT NULL,
	"category" "category" NOT NULL,
	"year" smallint NOT NULL,
	"month" smallint NOT NULL,
	"quantity" numeric NOT NULL,
	"unit" text NOT NULL,
	"converted_quantity" numeric NOT NULL,
	"co2e_kg" numeric NOT NULL,
	"market_co2e_kg" numeric NOT NULL,
	"gwp_set_id" text NOT NULL,
	"market_instrument" jsonb,
	"is_estimated" boolean NOT NULL,
	"note" text NOT NULL,
	"photo_keys" text[] NOT NULL,
	"creation_hash" text,
	"import_id" uuid,
	"source_entry_id" uuid,
	"version" integer DEFAULT 1 NOT NULL,
	"created_by" uuid NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "facilities" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"name" text NOT NULL,
	"type" "facility_type" NOT NULL,
	"country" text NOT NULL,
	"city" text NOT NULL,
	"area_m_2" numeric,
	"archived" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "factor_sources" (
	"id" text PRIMARY KEY NOT NULL,
	"publisher" text NOT NULL,
	"title" text NOT NULL,
	"licence" text NOT NULL,
	"attribution" text NOT NULL,
	"url" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "factors" (
	"id" text PRIMARY KEY NOT NULL,
	"series_id" text NOT NULL,
	"company_id" uuid,
	"name" text NOT NULL,
	"scope" smallint NOT NULL,
	"category" "category" NOT NULL,
	"activity_unit" text NOT NULL,
	"region" text NOT NULL,
	"year" smallint NOT NULL,
	"co2" numeric NOT NULL,
	"ch4" numeric NOT NULL,
	"n2o" numeric NOT NULL,
	"co2e_direct" numeric,
	"biogenic_co2" numeric NOT NULL,
	"density" jsonb,
	"refrigerant" jsonb,
	"source" text NOT NULL,
	"source_id" text,
	"tags" text[] NOT NULL,
	"archived" boolean DEFAULT false NOT NULL,
	"library_version" integer
);
--> statement-breakpoint
CREATE TABLE "gwp_sets" (
	"id" text PRIMARY KEY NOT NULL,
	"label" text NOT NULL,
	"ch4" numeric NOT NULL,
	"n2o" numeric NOT NULL
);
--> statement-breakpoint
CREATE TABLE "imports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"period_id" uuid NOT NULL,
	"status" "import_status" NOT NULL,
	"file_name" text NOT NULL,
	"fingerprint" text NOT NULL,
	"period_basis" text NOT NULL,
	"entry_count" integer DEFAULT 0 NOT NULL,
	"total_co2e_kg" numeric DEFAULT 0 NOT NULL,
	"created_by" uuid NOT NULL,
	"expires_at" timestamp with time zone,
	"committed_at" timestamp with time zone,
	"undone_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "staged_entries" (
	"import_id" uuid NOT NULL,
	"row_number" integer NOT NULL,
	"source_entry_id" uuid,
	"facility_id" uuid NOT NULL,
	"factor_id" text NOT NULL,
	"scope" smallint NOT NULL,
	"category" "category" NOT NULL,
	"year" smallint NOT NULL,
	"month" smallint NOT NULL,
	"quantity" numeric NOT NULL,
	"unit" text NOT NULL,
	"converted_quantity" numeric NOT NULL,
	"co2e_kg" numeric NOT NULL,
	"market_co2e_kg" numeric NOT NULL,
	"gwp_set_id" text NOT NULL,
	"market_instrument" jsonb,
	"is_estimated" boolean NOT NULL,
	"note" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "photos" (
	"key" text PRIMARY KEY NOT NULL,
	"company_id" uuid NOT NULL,
	"byte_count" integer NOT NULL,
	"last_used_at" timestamp with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "periods" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"year" smallint NOT NULL,
	"standard" "standard" NOT NULL,
	"start_date" date NOT NULL,
	"end_date" date NOT NULL,
	"status" "period_status" DEFAULT 'open' NOT NULL,
	"gwp_set_id" text NOT NULL,
	"revision" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "periods_companyId_year_unique" UNIQUE("company_id","year")
);
--> statement-breakpoint
CREATE TABLE "disclosures" (
	"period_id" uuid PRIMARY KEY NOT NULL,
	"content" jsonb NOT NULL,
	"version" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "report_snapshots" (
	"report_id" uuid PRIMARY KEY NOT NULL,
	"content" json NOT NULL
);
--> statement-breakpoint
CREATE TABLE "reports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"period_id" uuid NOT NULL,
	"version" integer NOT NULL,
	"status" "report_status" NOT NULL,
	"standard" "standard" NOT NULL,
	"start_date" date NOT NULL,
	"end_date" date NOT NULL,
	"total_co2e_kg" numeric NOT NULL,
	"summary" jsonb NOT NULL,
	"period_revision" integer NOT NULL,
	"comparisons_hash" text NOT NULL,
	"revision" integer DEFAULT 0 NOT NULL,
	"pdf_key" text,
	"generated_by" uuid NOT NULL,
	"generated_at" timestamp with time zone NOT NULL,
	"submitted_by" uuid,
	"submitted_at" timestamp with time zone,
	"reviewed_by" uuid,
	"reviewed_at" timestamp with time zone,
	"review_comment" text,
	"signatories" jsonb,
	"voided_by" uuid,
	"voided_at" timestamp with time zone,
	"void_reason" text,
	CONSTRAINT "reports_periodId_version_unique" UNIQUE("period_id","version")
);
--> statement-breakpoint
CREATE TABLE "reduction_targets" (
	"company_id" uuid PRIMARY KEY NOT NULL,
	"base_year" smallint NOT NULL,
	"target_year" smallint NOT NULL,
	"reduction_percent" numeric NOT NULL,
	"scopes" smallint[] NOT NULL
);
--> statement-breakpoint
CREATE TABLE "facility_month_totals" (
	"period_id" uuid NOT NULL,
	"month" smallint NOT NULL,
	"scope" smallint NOT NULL,
	"category" "category" NOT NULL,
	"facility_id" uuid NOT NULL,
	"entry_count" integer NOT NULL,
	"co2e_kg" numeric NOT NULL,
	"market_co2e_kg" numeric NOT NULL,
	"estimated_co2e_kg" numeric NOT NULL,
	CONSTRAINT "facility_month_totals_pk" PRIMARY KEY("period_id","facility_id","month","scope","category")
);
--> statement-breakpoint
CREATE TABLE "facility_totals" (
	"period_id" uuid NOT NULL,
	"facility_id" uuid NOT NULL,
	"scope" smallint NOT NULL,
	"entry_count" integer NOT NULL,
	"co2e_kg" numeric NOT NULL,
	"market_co2e_kg" numeric NOT NULL,
	"estimated_co2e_kg" numeric NOT NULL,
	CONSTRAINT "facility_totals_period_id_facility_id_scope_pk" PRIMARY KEY("period_id","facility_id","scope")
);
--> statement-breakpoint
CREATE TABLE "factor_month_totals" (
	"period_id" uuid NOT NULL,
	"facility_id" uuid NOT NULL,
	"category" "category" NOT NULL,
	"year" smallint NOT NULL,
	"month" smallint NOT NULL,
	"factor_id" text NOT NULL,
	"entry_count" integer NOT NULL,
	"co2e_kg" numeric NOT NULL,
	"quantity" numeric NOT NULL,
	"min_quantity" numeric NOT NULL,
	"max_quantity" numeric NOT NULL,
	CONSTRAINT "factor_month_totals_pk" PRIMARY KEY("period_id","facility_id","category","month","factor_id")
);
--> statement-breakpoint
CREATE TABLE "month_totals" (
	"period_id" uuid NOT NULL,
	"month" smallint NOT NULL,
	"scope" smallint NOT NULL,
	"category" "category" NOT NULL,
	"entry_count" integer NOT NULL,
	"co2e_kg" numeric NOT NULL,
	"market_co2e_kg" numeric NOT NULL,
	"estimated_co2e_kg" numeric NOT NULL,
	CONSTRAINT "month_totals_period_id_month_scope_category_pk" PRIMARY KEY("period_id","month","scope","category")
);
--> statement-breakpoint
ALTER TABLE "deletion_requests" ADD CONSTRAINT "deletion_requests_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "token_pairs" ADD CONSTRAINT "token_pairs_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "confirmed_amounts" ADD CONSTRAINT "confirmed_amounts_period_id_periods_id_fk" FOREIGN KEY ("period_id") REFERENCES "public"."periods"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "no_activity_marks" ADD CONSTRAINT "no_activity_marks_period_id_periods_id_fk" FOREIGN KEY ("period_id") REFERENCES "public"."periods"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "no_activity_marks" ADD CONSTRAINT "no_activity_marks_facility_id_facilities_id_fk" FOREIGN KEY ("facility_id") REFERENCES "public"."facilities"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deleted_entries" ADD CONSTRAINT "deleted_entries_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "entries" ADD CONSTRAINT "entries_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "entries" ADD CONSTRAINT "entries_facility_id_facilities_id_fk" FOREIGN KEY ("facility_id") REFERENCES "public"."facilities"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "entries" ADD CONSTRAINT "entries_period_id_periods_id_fk" FOREIGN KEY ("period_id") REFERENCES "public"."periods"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "entries" ADD CONSTRAINT "entries_factor_id_factors_id_fk" FOREIGN KEY ("factor_id") REFERENCES "public"."factors"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "entries" ADD CONSTRAINT "entries_import_id_imports_id_fk" FOREIGN KEY ("import_id") REFERENCES "public"."imports"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "entries" ADD CONSTRAINT "entries_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "facilities" ADD CONSTRAINT "facilities_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "factors" ADD CONSTRAINT "factors_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "factors" ADD CONSTRAINT "factors_source_id_factor_sources_id_fk" FOREIGN KEY ("source_id") REFERENCES "public"."factor_sources"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "imports" ADD CONSTRAINT "imports_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "imports" ADD CONSTRAINT "imports_period_id_periods_id_fk" FOREIGN KEY ("period_id") REFERENCES "public"."periods"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "imports" ADD CONSTRAINT "imports_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "staged_entries" ADD CONSTRAINT "staged_entries_import_id_imports_id_fk" FOREIGN KEY ("import_id") REFERENCES "public"."imports"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "periods" ADD CONSTRAINT "periods_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "periods" ADD CONSTRAINT "periods_gwp_set_id_gwp_sets_id_fk" FOREIGN KEY ("gwp_set_id") REFERENCES "public"."gwp_sets"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "disclosures" ADD CONSTRAINT "disclosures_period_id_periods_id_fk" FOREIGN KEY ("period_id") REFERENCES "public"."periods"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "report_snapshots" ADD CONSTRAINT "report_snapshots_report_id_reports_id_fk" FOREIGN KEY ("report_id") REFERENCES "public"."reports"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_period_id_periods_id_fk" FOREIGN KEY ("period_id") REFERENCES "public"."periods"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_generated_by_users_id_fk" FOREIGN KEY ("generated_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_submitted_by_users_id_fk" FOREIGN KEY ("submitted_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_reviewed_by_users_id_fk" FOREIGN KEY ("reviewed_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_voided_by_users_id_fk" FOREIGN KEY ("voided_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reduction_targets" ADD CONSTRAINT "reduction_targets_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "memberships_company_id_index" ON "memberships" USING btree ("company_id");--> statement-breakpoint
CREATE INDEX "audit_events_company_id_id_index" ON "audit_events" USING btree ("company_id","id") WHERE not is_bulk;--> statement-breakpoint
CREATE INDEX "audit_events_company_id_subject_type_id_index" ON "audit_events" USING btree ("company_id","subject_type","id") WHERE not is_bulk;--> statement-breakpoint
CREATE INDEX "audit_events_deletions_index" ON "audit_events" USING btree ("company_id","id") WHERE not is_bulk and action = 'deleted';--> statement-breakpoint
CREATE INDEX "audit_events_subject_id_id_index" ON "audit_events" USING btree ("subject_id","id");--> statement-breakpoint
CREATE INDEX "sign_in_attempts_expires_at_index" ON "sign_in_attempts" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "token_pairs_session_id_index" ON "token_pairs" USING btree ("session_id");--> statement-breakpoint
CREATE INDEX "token_pairs_user_id_index" ON "token_pairs" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "findings_period_id_facility_id_category_index" ON "findings" USING btree ("period_id","facility_id","category");--> statement-breakpoint
CREATE INDEX "stale_series_period_id_index" ON "stale_series" USING btree ("period_id");--> statement-breakpoint
CREATE INDEX "entries_company_id_sequence_index" ON "entries" USING btree ("company_id","sequence");--> statement-breakpoint
CREATE INDEX "entries_scope_sequence_index" ON "entries" USING btree ("scope","period_id","month","category","sequence");--> statement-breakpoint
CREATE INDEX "entries_scope_co2e_kg_index" ON "entries" USING btree ("scope","period_id","month","category","co2e_kg","sequence");--> statement-breakpoint
CREATE INDEX "entries_facility_sequence_index" ON "entries" USING btree ("facility_id","period_id","category","month","sequence");--> statement-breakpoint
CREATE INDEX "entries_facility_co2e_kg_index" ON "entries" USING btree ("facility_id","period_id","category","month","co2e_kg","sequence");--> statement-breakpoint
CREATE INDEX "entries_import_id_index" ON "entries" USING btree ("import_id") WHERE import_id is not null;--> statement-breakpoint
CREATE INDEX "entries_source_entry_id_index" ON "entries" USING btree ("source_entry_id") WHERE source_entry_id is not null;--> statement-breakpoint
CREATE INDEX "facilities_company_id_index" ON "facilities" USING btree ("company_id");--> statement-breakpoint
CREATE INDEX "factors_company_id_index" ON "factors" USING btree ("company_id");--> statement-breakpoint
CREATE INDEX "factors_library_version_index" ON "factors" USING btree ("library_version");--> statement-breakpoint
CREATE INDEX "imports_company_id_committed_at_index" ON "imports" USING btree ("company_id","committed_at");--> statement-breakpoint
CREATE INDEX "imports_period_id_fingerprint_index" ON "imports" USING btree ("period_id","fingerprint");--> statement-breakpoint
CREATE INDEX "imports_expires_at_index" ON "imports" USING btree ("expires_at") WHERE expires_at is not null;--> statement-breakpoint
CREATE INDEX "staged_entries_import_id_index" ON "staged_entries" USING btree ("import_id");--> statement-breakpoint
CREATE INDEX "photos_last_used_at_index" ON "photos" USING btree ("last_used_at");--> statement-breakpoint
CREATE UNIQUE INDEX "reports_one_current_per_period" ON "reports" USING btree ("period_id") WHERE status in ('draft', 'submitted', 'approved');--> statement-breakpoint
CREATE INDEX "facility_month_totals_period_id_index" ON "facility_month_totals" USING btree ("period_id") WHERE entry_count = 0;--> statement-breakpoint
CREATE INDEX "facility_totals_period_id_index" ON "facility_totals" USING btree ("period_id") WHERE entry_count = 0;--> statement-breakpoint
CREATE INDEX "factor_month_totals_period_id_index" ON "factor_month_totals" USING btree ("period_id") WHERE entry_count = 0;--> statement-breakpoint
CREATE INDEX "month_totals_period_id_index" ON "month_totals" USING btree ("period_id") WHERE entry_count = 0;