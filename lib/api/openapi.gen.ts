// Generated from server/openapi.json by `npm run generate`. Do not edit.

export interface paths {
    "/health": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description Access: public */
        get: operations["getHealth"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/login": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description Access: public */
        post: operations["login"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/refresh": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description Access: public */
        post: operations["refresh"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/logout": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description Access: public */
        post: operations["logout"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/periods/{id}/export": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description Access: canExport */
        get: operations["exportPeriod"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/imports": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description Access: canEdit */
        post: operations["previewImport"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/imports/template": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description Access: canEdit */
        get: operations["getImportTemplate"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/media": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description Access: canEdit */
        post: operations["uploadPhoto"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/media/{key}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description Access: canView */
        get: operations["getPhoto"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/reports/{id}/pdf": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description Access: canExport */
        get: operations["downloadReportPdf"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/openapi.json": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description Access: public */
        get: operations["getOpenApiDocument"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/trpc/audit.list": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description Access: isAdmin */
        get: operations["audit.list"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/trpc/audit.listEntryHistory": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description Access: canView */
        get: operations["audit.listEntryHistory"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/trpc/check.list": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description Access: canView */
        get: operations["check.list"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/trpc/check.getCounts": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description Access: canView */
        get: operations["check.getCounts"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/trpc/check.getCoverage": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description Access: canView */
        get: operations["check.getCoverage"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/trpc/check.inspectEntry": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description Access: canEdit */
        get: operations["check.inspectEntry"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/trpc/check.confirmAmount": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description Access: canEdit */
        post: operations["check.confirmAmount"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/trpc/check.markNoActivity": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description Access: canEdit */
        post: operations["check.markNoActivity"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/trpc/check.unmarkNoActivity": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description Access: canEdit */
        post: operations["check.unmarkNoActivity"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/trpc/dashboard.get": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description Access: canView */
        get: operations["dashboard.get"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/trpc/disclosures.get": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description Access: canView */
        get: operations["disclosures.get"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/trpc/disclosures.update": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description Access: isAdmin */
        post: operations["disclosures.update"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/trpc/deletionRequest.getCurrent": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description Access: signedIn */
        get: operations["deletionRequest.getCurrent"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/trpc/deletionRequest.create": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description Access: signedIn */
        post: operations["deletionRequest.create"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/trpc/entry.list": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description Access: canView */
        get: operations["entry.list"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/trpc/entry.listRecent": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description Access: canView */
        get: operations["entry.listRecent"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/trpc/entry.get": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description Access: canView */
        get: operations["entry.get"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/trpc/entry.create": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description Access: canEdit */
        post: operations["entry.create"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/trpc/entry.update": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description Access: canEdit */
        post: operations["entry.update"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/trpc/entry.delete": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description Access: canDelete */
        post: operations["entry.delete"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/trpc/facility.list": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description Access: canView */
        get: operations["facility.list"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/trpc/facility.get": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description Access: canView */
        get: operations["facility.get"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/trpc/facility.create": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description Access: isAdmin */
        post: operations["facility.create"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/trpc/facility.update": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description Access: isAdmin */
        post: operations["facility.update"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/trpc/facility.archive": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description Access: isAdmin */
        post: operations["facility.archive"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/trpc/facility.restore": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description Access: isAdmin */
        post: operations["facility.restore"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/trpc/facility.delete": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description Access: isAdmin */
        post: operations["facility.delete"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/trpc/factor.list": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description Access: canView */
        get: operations["factor.list"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/trpc/factor.listCompany": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description Access: canView */
        get: operations["factor.listCompany"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/trpc/factor.listLibraryChanges": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description Access: canView */
        get: operations["factor.listLibraryChanges"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/trpc/factor.create": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description Access: isAdmin */
        post: operations["factor.create"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/trpc/factor.archive": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description Access: isAdmin */
        post: operations["factor.archive"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/trpc/gwpSet.list": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description Access: canView */
        get: operations["gwpSet.list"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/trpc/import.list": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description Access: canView */
        get: operations["import.list"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/trpc/import.get": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description Access: canView */
        get: operations["import.get"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/trpc/import.commit": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description Access: canEdit */
        post: operations["import.commit"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/trpc/import.undo": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description Access: canDelete */
        post: operations["import.undo"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/trpc/member.list": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description Access: isAdmin */
        get: operations["member.list"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/trpc/member.update": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description Access: isAdmin */
        post: operations["member.update"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/trpc/period.list": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description Access: canView */
        get: operations["period.list"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/trpc/period.create": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description Access: isAdmin */
        post: operations["period.create"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/trpc/period.update": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description Access: isAdmin */
        post: operations["period.update"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/trpc/period.reopen": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description Access: isAdmin */
        post: operations["period.reopen"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/trpc/report.list": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description Access: canView */
        get: operations["report.list"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/trpc/report.get": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description Access: canView */
        get: operations["report.get"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/trpc/report.generate": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description Access: canEdit */
        post: operations["report.generate"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/trpc/report.submit": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description Access: canEdit */
        post: operations["report.submit"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/trpc/report.approve": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description Access: isAdmin */
        post: operations["report.approve"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/trpc/report.reject": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description Access: isAdmin */
        post: operations["report.reject"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/trpc/target.get": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description Access: canView */
        get: operations["target.get"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/trpc/target.set": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description Access: isAdmin */
        post: operations["target.set"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/trpc/target.delete": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description Access: isAdmin */
        post: operations["target.delete"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/trpc/user.getCurrent": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description Access: signedIn */
        get: operations["user.getCurrent"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/trpc/user.changePassword": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description Access: signedIn */
        post: operations["user.changePassword"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
}
export type webhooks = Record<string, never>;
export interface components {
    schemas: {
        CurrentUser: {
            id: string;
            email: string;
            fullName: string;
            /** @enum {string} */
            status: "active" | "disabled";
            companyId: string | null;
            companyName: string | null;
            companyCountry: string | null;
            /** @description With implied permissions resolved */
            permissions: {
                canView: boolean;
                canEdit: boolean;
                canDelete: boolean;
                canExport: boolean;
                isAdmin: boolean;
            };
        };
        ImportPreview: {
            id: string;
            periodId: string;
            fileName: string;
            /** @enum {string} */
            layout: "template" | "export" | "supplier";
            canCommit: boolean;
            /** @description Send the file again, with answers in `mapping` */
            questions: components["schemas"]["ImportQuestion"][];
            /** @description Rows that would be imported */
            rowCount: number;
            /** @description Below rowCount when a supplier's rows are summed per month */
            entryCount: number;
            totalCo2eKg: number;
            /** @description The first entries */
            entries: {
                facilityName: string;
                factorName: string;
                /** @enum {string} */
                category: "stationary_fuel" | "mobile_fuel" | "refrigerants" | "process_emissions" | "electricity" | "heating_cooling" | "flights" | "business_travel" | "waste" | "commuting" | "freight" | "purchased_goods" | "water" | "upstream_energy" | "sold_products";
                year: number;
                month: number;
                quantity: number;
                /** @enum {string} */
                unit: "kWh" | "L" | "m3" | "kg" | "t" | "km" | "passenger_km" | "tonne_km" | "room_night" | "mile" | "MWh" | "GJ" | "MMBtu" | "therm" | "US_gallon" | "hour" | "EUR" | "USD";
                co2eKg: number;
                row: number;
            }[];
            leftOut: components["schemas"]["ImportLeftOut"][];
            errorCount: number;
            /** @description The first problems */
            errors: components["schemas"]["ImportProblem"][];
            duplicateOf: components["schemas"]["Import"] | null;
        };
        ImportQuestion: {
            /** @constant */
            type: "columns";
            sheets: components["schemas"]["ImportSheet"][];
        } | {
            /** @constant */
            type: "sheet";
            sheets: {
                name: string;
                rowCount: number;
            }[];
        } | {
            /** @constant */
            type: "decimalSeparator";
            row: number;
            column: string;
            value: string;
        } | {
            /** @constant */
            type: "dateOrder";
            row: number;
            column: string;
            value: string;
        } | {
            /** @constant */
            type: "totalRows";
            row: number;
            value: string;
            rowCount: number;
        } | {
            /** @constant */
            type: "factor";
            key: string;
            row: number;
            column: string;
            value: string;
            facilityCountry: string;
            rowCount: number;
            options: components["schemas"]["Factor"][];
        };
        ImportSheet: {
            name: string;
            rowCount: number;
            columns: {
                name: string;
                samples: string[];
            }[];
            suggestion: {
                dateColumn?: string;
                quantityColumn?: string;
                unitColumn?: string;
            };
        };
        Factor: {
            id: string;
            seriesId: string;
            companyId: string | null;
            name: string;
            /** @enum {number} */
            scope: 1 | 2 | 3;
            /** @enum {string} */
            category: "stationary_fuel" | "mobile_fuel" | "refrigerants" | "process_emissions" | "electricity" | "heating_cooling" | "flights" | "business_travel" | "waste" | "commuting" | "freight" | "purchased_goods" | "water" | "upstream_energy" | "sold_products";
            /** @enum {string} */
            activityUnit: "kWh" | "L" | "m3" | "kg" | "t" | "km" | "passenger_km" | "tonne_km" | "room_night" | "mile" | "MWh" | "GJ" | "MMBtu" | "therm" | "US_gallon" | "hour" | "EUR" | "USD";
            region: string;
            year: number;
            co2: number;
            ch4: number;
            n2o: number;
            co2eDirect: number | null;
            biogenicCo2: number;
            density: {
                kgPerLitre: number;
                kgPerCubicMetre: number;
            } | null;
            refrigerant: {
                /** @enum {string} */
                gasGroup: "HFCs" | "PFCs" | "SF6" | "NF3" | "CO2" | "CH4" | "N2O" | "non_kyoto";
                gwpBySet: {
                    AR4?: number;
                    AR5?: number;
                    AR6?: number;
                };
                nonKyotoCo2e?: number;
            } | null;
            source: string;
            sourceId: string | null;
            tags: string[];
            archived: boolean;
        };
        ImportLeftOut: {
            /** @enum {string} */
            reason: "blank" | "zero" | "other_unit" | "outside_period" | "total_or_heading" | "feed_in" | "already_exists";
            rowCount: number;
            /** @description For the blanks of a template or export, every row */
            firstRows: number[];
        };
        ImportProblem: {
            /** @description As a spreadsheet numbers it, from 1 */
            row: number;
            column: string;
            /** @description Worded for the user */
            cause: string;
        };
        Import: {
            id: string;
            periodId: string;
            /** @enum {string} */
            status: "committed" | "undone";
            fileName: string;
            entryCount: number;
            totalCo2eKg: number;
            createdByName: string;
            /** Format: date-time */
            committedAt: string;
            undoneAt: string | null;
        };
        AuditEvent: {
            id: number;
            /** Format: date-time */
            createdAt: string;
            /** @description Null for the provider's operator */
            actorName: string | null;
            /** @enum {string} */
            subjectType: "entry" | "factor" | "facility" | "period" | "disclosures" | "report" | "membership" | "import" | "target" | "no_activity" | "confirmed_amount";
            subjectId: string;
            /** @enum {string} */
            action: "created" | "updated" | "deleted" | "archived" | "restored" | "recalculated" | "generated" | "submitted" | "approved" | "rejected" | "voided" | "undone";
            before: components["schemas"]["AuditState"] | null;
            after: components["schemas"]["AuditState"] | null;
            /** @description Names of the stored fields that differ */
            changedFields: string[];
        };
        /** @description The fields that apply to the subject type, with ids resolved to current names */
        AuditState: {
            facilityName?: string;
            factorName?: string;
            factorYear?: number;
            factorRegion?: string;
            periodLabel?: string;
            memberName?: string;
            /** @enum {string} */
            category?: "stationary_fuel" | "mobile_fuel" | "refrigerants" | "process_emissions" | "electricity" | "heating_cooling" | "flights" | "business_travel" | "waste" | "commuting" | "freight" | "purchased_goods" | "water" | "upstream_energy" | "sold_products";
            year?: number;
            month?: number;
            quantity?: number;
            /** @enum {string} */
            unit?: "kWh" | "L" | "m3" | "kg" | "t" | "km" | "passenger_km" | "tonne_km" | "room_night" | "mile" | "MWh" | "GJ" | "MMBtu" | "therm" | "US_gallon" | "hour" | "EUR" | "USD";
            co2eKg?: number;
            /** @enum {string} */
            gwpSetId?: "AR4" | "AR5" | "AR6";
            marketInstrument?: {
                /** @enum {string} */
                type: "certificate" | "contract" | "supplier_rate";
                coveredQuantity: number;
                kgCo2ePerUnit: number;
                residualKgCo2ePerUnit?: number;
            } | null;
            isEstimated?: boolean;
            note?: string;
            photoKeys?: string[];
            name?: string;
            /** @enum {string} */
            type?: "office" | "plant" | "warehouse" | "store" | "other";
            country?: string;
            city?: string;
            areaM2?: number | null;
            source?: string;
            /** @enum {string} */
            activityUnit?: "kWh" | "L" | "m3" | "kg" | "t" | "km" | "passenger_km" | "tonne_km" | "room_night" | "mile" | "MWh" | "GJ" | "MMBtu" | "therm" | "US_gallon" | "hour" | "EUR" | "USD";
            region?: string;
            co2?: number;
            ch4?: number;
            n2o?: number;
            co2eDirect?: number | null;
            biogenicCo2?: number;
            /** @enum {string} */
            standard?: "GHG_PROTOCOL" | "ISO_14064_1";
            startDate?: string;
            endDate?: string;
            version?: number;
            totalCo2eKg?: number;
            reviewComment?: string | null;
            voidReason?: string | null;
            canView?: boolean;
            canEdit?: boolean;
            canDelete?: boolean;
            canExport?: boolean;
            isAdmin?: boolean;
            fileName?: string;
            entryCount?: number;
            keptEntryCount?: number;
            baseYear?: number | null;
            targetYear?: number;
            reductionPercent?: number;
            scopes?: (1 | 2 | 3)[];
        };
        "audit.list.input": {
            /** @default 50 */
            limit?: number;
            cursor?: string | null;
            /**
             * @description A subject type, or the deletions of every subject type
             * @enum {string}
             */
            kind?: "entry" | "factor" | "facility" | "period" | "disclosures" | "report" | "membership" | "import" | "target" | "no_activity" | "confirmed_amount" | "deletion";
        };
        "audit.listEntryHistory.input": {
            /** @default 50 */
            limit?: number;
            cursor?: string | null;
            /** Format: uuid */
            entryId: string;
        };
        Finding: {
            id: string;
            facilityId: string;
            facilityName: string;
            /** @enum {string} */
            category: "stationary_fuel" | "mobile_fuel" | "refrigerants" | "process_emissions" | "electricity" | "heating_cooling" | "flights" | "business_travel" | "waste" | "commuting" | "freight" | "purchased_goods" | "water" | "upstream_energy" | "sold_products";
            year: number;
            month: number;
            factorId: string;
            factorName: string;
            details: {
                /** @enum {string} */
                basis: "month" | "entry";
                amount: number;
                usualAmount: number;
                /** @description Null when the amounts are kg CO₂e */
                unit: ("kWh" | "L" | "m3" | "kg" | "t" | "km" | "passenger_km" | "tonne_km" | "room_night" | "mile" | "MWh" | "GJ" | "MMBtu" | "therm" | "US_gallon" | "hour" | "EUR" | "USD") | null;
                /** @constant */
                kind: "unusual_amount";
            } | {
                /** @constant */
                kind: "duplicate";
                quantity: number;
                /** @enum {string} */
                unit: "kWh" | "L" | "m3" | "kg" | "t" | "km" | "passenger_km" | "tonne_km" | "room_night" | "mile" | "MWh" | "GJ" | "MMBtu" | "therm" | "US_gallon" | "hour" | "EUR" | "USD";
                entryCount: number;
            } | {
                /** @constant */
                kind: "missing_month";
                /** @description The nearest month with entries for the factor */
                referenceMonth: number;
                quantity: number;
                /** @enum {string} */
                unit: "kWh" | "L" | "m3" | "kg" | "t" | "km" | "passenger_km" | "tonne_km" | "room_night" | "mile" | "MWh" | "GJ" | "MMBtu" | "therm" | "US_gallon" | "hour" | "EUR" | "USD";
            };
        };
        "check.list.input": {
            /** Format: uuid */
            periodId: string;
            /** Format: uuid */
            facilityId?: string;
            /** @enum {string} */
            kind?: "unusual_amount" | "duplicate" | "missing_month";
            /** @default 50 */
            limit?: number;
            cursor?: string | null;
        };
        FindingCounts: {
            unusual_amount: number;
            duplicate: number;
            missing_month: number;
        };
        "check.getCounts.input": {
            /** Format: uuid */
            periodId: string;
            /** Format: uuid */
            facilityId?: string;
        };
        Coverage: {
            months: {
                year: number;
                month: number;
            }[];
            rows: {
                /** @enum {string} */
                category: "stationary_fuel" | "mobile_fuel" | "refrigerants" | "process_emissions" | "electricity" | "heating_cooling" | "flights" | "business_travel" | "waste" | "commuting" | "freight" | "purchased_goods" | "water" | "upstream_energy" | "sold_products";
                /** @description One per item of months */
                statuses: ("recorded" | "missing" | "no_activity" | "empty")[];
            }[];
            missingMonths: components["schemas"]["Finding"][];
        };
        "check.getCoverage.input": {
            /** Format: uuid */
            periodId: string;
            /** Format: uuid */
            facilityId: string;
        };
        CandidateCheck: {
            unusualAmount: {
                /** @enum {string} */
                basis: "month" | "entry";
                amount: number;
                usualAmount: number;
                /** @description Null when the amounts are kg CO₂e */
                unit: ("kWh" | "L" | "m3" | "kg" | "t" | "km" | "passenger_km" | "tonne_km" | "room_night" | "mile" | "MWh" | "GJ" | "MMBtu" | "therm" | "US_gallon" | "hour" | "EUR" | "USD") | null;
            } | null;
            /** @description Entries with the same facility, month, factor and quantity */
            duplicateCount: number;
        };
        "check.inspectEntry.input": {
            /** Format: uuid */
            periodId: string;
            /** Format: uuid */
            facilityId: string;
            factorId: string;
            month: number;
            quantity: number;
            /** @enum {string} */
            unit: "kWh" | "L" | "m3" | "kg" | "t" | "km" | "passenger_km" | "tonne_km" | "room_night" | "mile" | "MWh" | "GJ" | "MMBtu" | "therm" | "US_gallon" | "hour" | "EUR" | "USD";
            /**
             * Format: uuid
             * @description The stored entry that the candidate replaces
             */
            id?: string;
        };
        "check.confirmAmount.input": {
            /** Format: uuid */
            periodId: string;
            findingId: string;
            /** @description The finding's `details.amount`, as the user saw it */
            amount: number;
        };
        "check.markNoActivity.input": {
            /** Format: uuid */
            periodId: string;
            /** Format: uuid */
            facilityId: string;
            /** @enum {string} */
            category: "stationary_fuel" | "mobile_fuel" | "refrigerants" | "process_emissions" | "electricity" | "heating_cooling" | "flights" | "business_travel" | "waste" | "commuting" | "freight" | "purchased_goods" | "water" | "upstream_energy" | "sold_products";
            month: number;
        };
        "check.unmarkNoActivity.input": {
            /** Format: uuid */
            periodId: string;
            /** Format: uuid */
            facilityId: string;
            /** @enum {string} */
            category: "stationary_fuel" | "mobile_fuel" | "refrigerants" | "process_emissions" | "electricity" | "heating_cooling" | "flights" | "business_travel" | "waste" | "commuting" | "freight" | "purchased_goods" | "water" | "upstream_energy" | "sold_products";
            month: number;
        };
        Dashboard: {
            /** @description Location-based */
            totalCo2eKg: number;
            entryCount: number;
            estimatedCo2eKg: number;
            /** @description In the order of the period; co2eKg is null for a month without entries */
            months: {
                year: number;
                month: number;
                co2eKg: number | null;
                /** @description The same month of previousPeriod */
                previousCo2eKg: number | null;
            }[];
            previousPeriod: {
                id: string;
                label: string;
            } | null;
            /** @description Over the ended months that both periods have recorded; null without prior data */
            comparison: {
                firstMonth: number;
                lastMonth: number;
                co2eKg: number;
                previousCo2eKg: number;
                /** @description Negative for a reduction */
                changePercent: number;
            } | null;
            scopes: {
                /** @enum {number} */
                scope: 1 | 2 | 3;
                co2eKg: number;
                percent: number | null;
            }[];
            scope2: {
                locationCo2eKg: number;
                marketCo2eKg: number;
            };
            /** @description Every category with entries, largest first */
            categories: {
                /** @enum {string} */
                category: "stationary_fuel" | "mobile_fuel" | "refrigerants" | "process_emissions" | "electricity" | "heating_cooling" | "flights" | "business_travel" | "waste" | "commuting" | "freight" | "purchased_goods" | "water" | "upstream_energy" | "sold_products";
                co2eKg: number;
            }[];
            /** @description Every matching facility with entries, largest first */
            facilities: {
                id: string;
                name: string;
                areaM2: number | null;
                co2eKg: number;
                totalsByScope: components["schemas"]["TotalsByScope"];
            }[];
        };
        /** @description kg CO₂e */
        TotalsByScope: {
            s1: number;
            s2: number;
            s3: number;
        };
        "dashboard.get.input": {
            /** Format: uuid */
            periodId: string;
            /** Format: uuid */
            facilityId?: string;
        };
        PeriodDisclosures: {
            periodId: string;
            /** @description 0 until the first update */
            version: number;
            values: {
                organisationDescription: string;
                responsibleUserId: string | null;
                responsibleRole: string;
                consolidationApproach: ("operational_control" | "financial_control") | null;
                reportingBoundary: string;
                exclusions: string;
                significanceCriteria: string;
                baseYear: number | null;
                baseYearCo2eKg: number | null;
                recalculationPolicy: string;
                recalculationChanges: string;
                methodNotes: string;
                uncertainty: string;
                verification: string;
            };
            /** @description Set while values are an earlier period’s; a report uses them only once saved */
            carriedOverFromYear: number | null;
            responsibleName: string | null;
            /** @description What the period’s standard requires and the saved values lack */
            missingDisclosures: ("organisationDescription" | "responsibleUserId" | "responsibleRole" | "consolidationApproach" | "reportingBoundary" | "exclusions" | "significanceCriteria" | "baseYear" | "baseYearCo2eKg" | "recalculationPolicy" | "recalculationChanges" | "methodNotes" | "uncertainty" | "verification")[];
        };
        "disclosures.get.input": {
            /** Format: uuid */
            periodId: string;
        };
        "disclosures.update.input": {
            /** Format: uuid */
            periodId: string;
            /** @description The version that was read; a stale one is refused */
            version?: number;
            /** @description An omitted value stays as disclosures.get returns it */
            values: {
                organisationDescription?: string;
                responsibleUserId?: string | null;
                responsibleRole?: string;
                consolidationApproach?: ("operational_control" | "financial_control") | null;
                reportingBoundary?: string;
                exclusions?: string;
                significanceCriteria?: string;
                baseYear?: number | null;
                baseYearCo2eKg?: number | null;
                recalculationPolicy?: string;
                recalculationChanges?: string;
                methodNotes?: string;
                uncertainty?: string;
                verification?: string;
            };
        };
        DeletionRequest: {
            id: string;
            userId: string;
            /** @enum {string} */
            status: "received" | "done";
            /** Format: date-time */
            createdAt: string;
        };
        Entry: {
            id: string;
            companyId: string;
            facilityId: string;
            facilityName: string;
            periodId: string;
            factorId: string;
            factorName: string;
            /** @enum {number} */
            scope: 1 | 2 | 3;
            /** @enum {string} */
            category: "stationary_fuel" | "mobile_fuel" | "refrigerants" | "process_emissions" | "electricity" | "heating_cooling" | "flights" | "business_travel" | "waste" | "commuting" | "freight" | "purchased_goods" | "water" | "upstream_energy" | "sold_products";
            year: number;
            month: number;
            quantity: number;
            /** @enum {string} */
            unit: "kWh" | "L" | "m3" | "kg" | "t" | "km" | "passenger_km" | "tonne_km" | "room_night" | "mile" | "MWh" | "GJ" | "MMBtu" | "therm" | "US_gallon" | "hour" | "EUR" | "USD";
            /** @description In the factor's unit */
            convertedQuantity: number;
            co2eKg: number;
            marketCo2eKg: number;
            /** @enum {string} */
            gwpSetId: "AR4" | "AR5" | "AR6";
            marketInstrument: {
                /** @enum {string} */
                type: "certificate" | "contract" | "supplier_rate";
                coveredQuantity: number;
                kgCo2ePerUnit: number;
                residualKgCo2ePerUnit?: number;
            } | null;
            isEstimated: boolean;
            note: string;
            photoKeys: string[];
            version: number;
            createdBy: string;
            createdByName: string;
            /** Format: date-time */
            createdAt: string;
            /** Format: date-time */
            updatedAt: string;
        };
        "entry.list.input": {
            /** Format: uuid */
            periodId: string;
            /** Format: uuid */
            facilityId?: string;
            /** @enum {number} */
            scope?: 1 | 2 | 3;
            /** @enum {string} */
            category?: "stationary_fuel" | "mobile_fuel" | "refrigerants" | "process_emissions" | "electricity" | "heating_cooling" | "flights" | "business_travel" | "waste" | "commuting" | "freight" | "purchased_goods" | "water" | "upstream_energy" | "sold_products";
            month?: number;
            /**
             * @default month
             * @enum {string}
             */
            sortBy?: "month" | "co2eKg" | "createdAt";
            /**
             * @default desc
             * @enum {string}
             */
            sortOrder?: "asc" | "desc";
            /** @default 50 */
            limit?: number;
            cursor?: string | null;
        };
        RecentEntry: {
            facilityId: string;
            facilityName: string;
            factorId: string;
            factorName: string;
            /** @enum {string} */
            category: "stationary_fuel" | "mobile_fuel" | "refrigerants" | "process_emissions" | "electricity" | "heating_cooling" | "flights" | "business_travel" | "waste" | "commuting" | "freight" | "purchased_goods" | "water" | "upstream_energy" | "sold_products";
            year: number;
            month: number;
            quantity: number;
            /** @enum {string} */
            unit: "kWh" | "L" | "m3" | "kg" | "t" | "km" | "passenger_km" | "tonne_km" | "room_night" | "mile" | "MWh" | "GJ" | "MMBtu" | "therm" | "US_gallon" | "hour" | "EUR" | "USD";
            /** @description Equal across the editions of the factor */
            factorSeriesId: string;
        };
        "entry.get.input": {
            /** Format: uuid */
            id: string;
        };
        "entry.create.input": {
            /** Format: uuid */
            facilityId: string;
            factorId: string;
            month: number;
            quantity: number;
            /** @enum {string} */
            unit: "kWh" | "L" | "m3" | "kg" | "t" | "km" | "passenger_km" | "tonne_km" | "room_night" | "mile" | "MWh" | "GJ" | "MMBtu" | "therm" | "US_gallon" | "hour" | "EUR" | "USD";
            /** @default  */
            note?: string;
            /** @default [] */
            photoKeys?: string[];
            /** @default false */
            isEstimated?: boolean;
            /** @default null */
            marketInstrument?: {
                /** @enum {string} */
                type: "certificate" | "contract" | "supplier_rate";
                coveredQuantity: number;
                kgCo2ePerUnit: number;
                residualKgCo2ePerUnit?: number;
            } | null;
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            periodId: string;
        };
        /** @description An omitted field is unchanged */
        "entry.update.input": {
            /** Format: uuid */
            facilityId?: string;
            factorId?: string;
            month?: number;
            quantity?: number;
            /** @enum {string} */
            unit?: "kWh" | "L" | "m3" | "kg" | "t" | "km" | "passenger_km" | "tonne_km" | "room_night" | "mile" | "MWh" | "GJ" | "MMBtu" | "therm" | "US_gallon" | "hour" | "EUR" | "USD";
            note?: string;
            photoKeys?: string[];
            isEstimated?: boolean;
            marketInstrument?: {
                /** @enum {string} */
                type: "certificate" | "contract" | "supplier_rate";
                coveredQuantity: number;
                kgCo2ePerUnit: number;
                residualKgCo2ePerUnit?: number;
            } | null;
            /** Format: uuid */
            id: string;
            /** @description The version that the client read */
            version: number;
        };
        "entry.delete.input": {
            /** Format: uuid */
            id: string;
            /** @description The version that the client read */
            version?: number;
        };
        /** @description The totals are 0 unless a periodId was given */
        FacilitySummary: {
            id: string;
            companyId: string;
            name: string;
            /** @enum {string} */
            type: "office" | "plant" | "warehouse" | "store" | "other";
            country: string;
            city: string;
            areaM2: number | null;
            archived: boolean;
            entryCount: number;
            co2eKg: number;
            totalsByScope: components["schemas"]["TotalsByScope"];
        };
        /** @default {} */
        "facility.list.input": {
            /** Format: uuid */
            periodId?: string;
        };
        "facility.get.input": {
            /** Format: uuid */
            id: string;
        };
        Facility: {
            id: string;
            companyId: string;
            name: string;
            /** @enum {string} */
            type: "office" | "plant" | "warehouse" | "store" | "other";
            country: string;
            city: string;
            areaM2: number | null;
            archived: boolean;
        };
        "facility.create.input": {
            name: string;
            /** @enum {string} */
            type: "office" | "plant" | "warehouse" | "store" | "other";
            country: string;
            city: string;
            /** @default null */
            areaM2?: number | null;
        };
        "facility.update.input": {
            name: string;
            /** @enum {string} */
            type: "office" | "plant" | "warehouse" | "store" | "other";
            country: string;
            city: string;
            /** @description Unchanged if omitted */
            areaM2?: number | null;
            /** Format: uuid */
            id: string;
        };
        "facility.archive.input": {
            /** Format: uuid */
            id: string;
        };
        "facility.restore.input": {
            /** Format: uuid */
            id: string;
        };
        "facility.delete.input": {
            /** Format: uuid */
            id: string;
        };
        /** @default {} */
        "factor.list.input": {
            search?: string;
            /** @enum {string} */
            category?: "stationary_fuel" | "mobile_fuel" | "refrigerants" | "process_emissions" | "electricity" | "heating_cooling" | "flights" | "business_travel" | "waste" | "commuting" | "freight" | "purchased_goods" | "water" | "upstream_energy" | "sold_products";
            region?: "GLOBAL" | string;
            /** @description If omitted, the edition for the current year */
            year?: number;
            /** @default 50 */
            limit?: number;
            cursor?: string | null;
        };
        FactorSource: {
            id: string;
            publisher: string;
            title: string;
            licence: string;
            attribution: string;
            url: string;
        };
        "factor.listLibraryChanges.input": {
            sinceVersion: number;
        };
        "factor.create.input": {
            name: string;
            /** @enum {string} */
            category: "stationary_fuel" | "mobile_fuel" | "refrigerants" | "process_emissions" | "electricity" | "heating_cooling" | "flights" | "business_travel" | "waste" | "commuting" | "freight" | "purchased_goods" | "water" | "upstream_energy" | "sold_products";
            /** @enum {string} */
            activityUnit: "kWh" | "L" | "m3" | "kg" | "t" | "km" | "passenger_km" | "tonne_km" | "room_night" | "mile" | "MWh" | "GJ" | "MMBtu" | "therm" | "US_gallon" | "hour" | "EUR" | "USD";
            region: "GLOBAL" | string;
            year: number;
            source: string;
            co2?: number;
            ch4?: number;
            n2o?: number;
            co2eDirect?: number | null;
            biogenicCo2?: number;
            /** @description The company factor that this one corrects */
            replacesId?: string;
        };
        "factor.archive.input": {
            id: string;
        };
        GwpSet: {
            /** @enum {string} */
            id: "AR4" | "AR5" | "AR6";
            label: string;
            ch4: number;
            n2o: number;
        };
        /** @default {} */
        "import.list.input": {
            /** Format: uuid */
            periodId?: string;
            /** @default 30 */
            limit?: number;
            cursor?: string | null;
        };
        ImportDetail: {
            id: string;
            periodId: string;
            /** @enum {string} */
            status: "committed" | "undone";
            fileName: string;
            entryCount: number;
            totalCo2eKg: number;
            createdByName: string;
            /** Format: date-time */
            committedAt: string;
            undoneAt: string | null;
            editedEntryCount: number;
            /** @description The first entries edited since the import, which an undo keeps */
            editedEntries: {
                facilityName: string;
                factorName: string;
                /** @enum {string} */
                category: "stationary_fuel" | "mobile_fuel" | "refrigerants" | "process_emissions" | "electricity" | "heating_cooling" | "flights" | "business_travel" | "waste" | "commuting" | "freight" | "purchased_goods" | "water" | "upstream_energy" | "sold_products";
                year: number;
                month: number;
                quantity: number;
                /** @enum {string} */
                unit: "kWh" | "L" | "m3" | "kg" | "t" | "km" | "passenger_km" | "tonne_km" | "room_night" | "mile" | "MWh" | "GJ" | "MMBtu" | "therm" | "US_gallon" | "hour" | "EUR" | "USD";
                co2eKg: number;
                id: string;
            }[];
        };
        "import.get.input": {
            /** Format: uuid */
            importId: string;
        };
        "import.commit.input": {
            /** Format: uuid */
            importId: string;
        };
        "import.undo.input": {
            /** Format: uuid */
            importId: string;
        };
        Member: {
            userId: string;
            companyId: string;
            email: string;
            fullName: string;
            /** @enum {string} */
            status: "active" | "disabled";
            canView: boolean;
            canEdit: boolean;
            canDelete: boolean;
            canExport: boolean;
            isAdmin: boolean;
        };
        /** @description An omitted permission is unchanged */
        "member.update.input": {
            canView?: boolean;
            canEdit?: boolean;
            canDelete?: boolean;
            canExport?: boolean;
            isAdmin?: boolean;
            /** Format: uuid */
            userId: string;
        };
        Period: {
            id: string;
            companyId: string;
            year: number;
            /** @enum {string} */
            standard: "GHG_PROTOCOL" | "ISO_14064_1";
            startDate: string;
            endDate: string;
            /** @enum {string} */
            status: "open" | "locked";
            /** @description The status of the report that locks the period */
            lockReason: ("submitted" | "approved") | null;
            /** @enum {string} */
            gwpSetId: "AR4" | "AR5" | "AR6";
            entryCount: number;
            totalCo2eKg: number;
        };
        "period.create.input": {
            year: number;
            /** @enum {string} */
            standard: "GHG_PROTOCOL" | "ISO_14064_1";
            /** Format: date */
            startDate: string;
            /** Format: date */
            endDate: string;
            /**
             * @default AR6
             * @enum {string}
             */
            gwpSetId?: "AR4" | "AR5" | "AR6";
        };
        "period.update.input": {
            year: number;
            /** @enum {string} */
            standard: "GHG_PROTOCOL" | "ISO_14064_1";
            /** Format: date */
            startDate: string;
            /** Format: date */
            endDate: string;
            /**
             * @description Unchanged if omitted
             * @enum {string}
             */
            gwpSetId?: "AR4" | "AR5" | "AR6";
            /** Format: uuid */
            id: string;
        };
        "period.reopen.input": {
            /** Format: uuid */
            id: string;
            reason: string;
        };
        Report: {
            id: string;
            periodId: string;
            version: number;
            /** @enum {string} */
            status: "draft" | "submitted" | "approved" | "rejected" | "voided";
            /** @enum {string} */
            standard: "GHG_PROTOCOL" | "ISO_14064_1";
            startDate: string;
            endDate: string;
            /** @description Location-based */
            totalCo2eKg: number;
            totalsByScope: components["schemas"]["TotalsByScope"];
            scope2MarketCo2eKg: number;
            estimatedCo2eKg: number;
            entryCount: number;
            facilityCount: number;
            missingDisclosures: ("organisationDescription" | "responsibleUserId" | "responsibleRole" | "consolidationApproach" | "reportingBoundary" | "exclusions" | "significanceCriteria" | "baseYear" | "baseYearCo2eKg" | "recalculationPolicy" | "recalculationChanges" | "methodNotes" | "uncertainty" | "verification")[];
            /** @description Null until the PDF of this status is first requested */
            pdfKey: string | null;
            /** Format: date-time */
            generatedAt: string;
            submittedBy: string | null;
            reviewedBy: string | null;
            reviewComment: string | null;
            /** @description True for a draft that must be generated again */
            isOutdated: boolean;
            isSelfApproved: boolean;
            /** @description True if the report awaits review and the caller may give it */
            canReview: boolean;
            /** @description Oldest first */
            timeline: components["schemas"]["ReportEvent"][];
        };
        ReportEvent: {
            /** @enum {string} */
            action: "generated" | "submitted" | "approved" | "rejected" | "voided";
            userId: string;
            userName: string;
            /** Format: date-time */
            occurredAt: string;
            comment: string | null;
        };
        "report.list.input": {
            /** Format: uuid */
            periodId?: string;
        };
        "report.get.input": {
            /** Format: uuid */
            id: string;
        };
        "report.generate.input": {
            /** Format: uuid */
            periodId: string;
        };
        "report.submit.input": {
            /** Format: uuid */
            id: string;
        };
        "report.approve.input": {
            /** Format: uuid */
            id: string;
            comment?: string;
        };
        "report.reject.input": {
            /** Format: uuid */
            id: string;
            comment: string;
        };
        TargetProgress: {
            target: components["schemas"]["ReductionTarget"];
            /** @description Null while the base year has no emissions */
            baseCo2eKg: number | null;
            targetCo2eKg: number | null;
            years: {
                year: number;
                actualCo2eKg: number | null;
                pathCo2eKg: number | null;
                isPartial: boolean;
            }[];
            /** @description Of the latest complete year after the base year */
            status: {
                year: number;
                actualCo2eKg: number;
                pathCo2eKg: number;
                reductionPercent: number;
                isOnTrack: boolean;
            } | null;
        };
        ReductionTarget: {
            baseYear: number;
            targetYear: number;
            reductionPercent: number;
            scopes: (1 | 2 | 3)[];
        };
        "target.set.input": {
            baseYear: number;
            targetYear: number;
            reductionPercent: number;
            scopes: (1 | 2 | 3)[];
        };
        "user.changePassword.input": {
            currentPassword: string;
            newPassword: string;
        };
        ErrorShape: {
            message: string;
            /** @description JSON-RPC error number */
            code: number;
            data: {
                code: string;
                httpStatus: number;
                /** @enum {string} */
                errorCode: "INVALID_INPUT" | "UNIT_MISMATCH" | "MONTH_OUTSIDE_PERIOD" | "INVALID_MARKET_INSTRUMENT" | "YEAR_OUT_OF_RANGE" | "END_BEFORE_START" | "YEAR_NOT_IN_DATES" | "MONTH_COUNT_OUT_OF_RANGE" | "BASE_YEAR_AFTER_PERIOD" | "PHOTO_NOT_FOUND" | "WRONG_PASSWORD" | "IMPORT_UNREADABLE" | "IMPORT_UNCLOSED_QUOTE" | "IMPORT_EMPTY" | "EXPORT_TOO_MANY_ROWS" | "UNAUTHENTICATED" | "INVALID_CREDENTIALS" | "ACCOUNT_DISABLED" | "NO_COMPANY" | "PERMISSION_DENIED" | "SELF_REVIEW_FORBIDDEN" | "HTTPS_REQUIRED" | "NOT_FOUND" | "METHOD_NOT_ALLOWED" | "EMAIL_TAKEN" | "LAST_ADMIN" | "DUPLICATE_YEAR" | "PERIOD_OVERLAP" | "PERIOD_LOCKED" | "PERIOD_EMPTY" | "PERIOD_NOT_APPROVED" | "REPORT_OUTDATED" | "REPORT_STATUS_CONFLICT" | "DISCLOSURES_MODIFIED" | "PERIOD_DATES_EXCLUDE_ENTRIES" | "DUPLICATE_FACILITY_NAME" | "FACILITY_ARCHIVED" | "FACILITY_HAS_ENTRIES" | "FACTOR_ARCHIVED" | "ENTRY_ID_CONFLICT" | "ENTRY_DELETED" | "ENTRY_MODIFIED" | "MONTH_HAS_ENTRIES" | "IMPORT_BLOCKED" | "IMPORT_DUPLICATE" | "IMPORT_OUTDATED" | "PAYLOAD_TOO_LARGE" | "IMPORT_TOO_MANY_ROWS" | "IMPORT_UNPACKED_TOO_LARGE" | "UNSUPPORTED_MEDIA_TYPE" | "TOO_MANY_ATTEMPTS" | "EXPORT_BUSY" | "INTERNAL_ERROR" | "SERVICE_UNAVAILABLE" | "STORAGE_UNAVAILABLE";
                details: {
                    [key: string]: string | number;
                };
            };
        };
    };
    responses: {
        /** @description Refusal or failure */
        Error: {
            headers: {
                [name: string]: unknown;
            };
            content: {
                "application/json": {
                    error: components["schemas"]["ErrorShape"];
                };
            };
        };
    };
    parameters: never;
    requestBodies: never;
    headers: never;
    pathItems: never;
}
export type $defs = Record<string, never>;
export interface operations {
    getHealth: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @constant */
                        status: "ok";
                    };
                };
            };
            default: components["responses"]["Error"];
        };
    };
    login: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** Format: email */
                    email: string;
                    password: string;
                };
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        accessToken: string;
                        refreshToken: string;
                        user: components["schemas"]["CurrentUser"];
                    };
                };
            };
            default: components["responses"]["Error"];
        };
    };
    refresh: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    refreshToken: string;
                };
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        accessToken: string;
                        refreshToken: string;
                        user: components["schemas"]["CurrentUser"];
                    };
                };
            };
            default: components["responses"]["Error"];
        };
    };
    logout: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    refreshToken: string;
                };
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": Record<string, never>;
                };
            };
            default: components["responses"]["Error"];
        };
    };
    exportPeriod: {
        parameters: {
            query?: {
                format?: "csv" | "xlsx";
            };
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "text/csv": string;
                    "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet": string;
                };
            };
            default: components["responses"]["Error"];
        };
    };
    previewImport: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "multipart/form-data": {
                    /** Format: binary */
                    file: string;
                    /** Format: uuid */
                    periodId: string;
                    mapping?: {
                        sheet?: string;
                        dateColumn?: string;
                        quantityColumn?: string;
                        unitColumn?: string | null;
                        /** Format: uuid */
                        facilityId?: string;
                        factorId?: string;
                        /** @enum {string} */
                        decimalSeparator?: "." | ",";
                        /** @enum {string} */
                        dateOrder?: "day_first" | "month_first";
                        hasTotalRows?: boolean;
                        /** @description The chosen factor's id by the `key` of each factor question */
                        factorChoices?: {
                            [key: string]: string;
                        };
                    };
                    /** @description Replaces the file part's name */
                    fileName?: string;
                };
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ImportPreview"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    getImportTemplate: {
        parameters: {
            query?: {
                format?: "csv" | "xlsx";
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "text/csv": string;
                    "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet": string;
                };
            };
            default: components["responses"]["Error"];
        };
    };
    uploadPhoto: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "multipart/form-data": {
                    /** Format: binary */
                    file: string;
                };
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** Format: sha256_hex */
                        key: string;
                    };
                };
            };
            default: components["responses"]["Error"];
        };
    };
    getPhoto: {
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
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "image/jpeg": string;
                };
            };
            default: components["responses"]["Error"];
        };
    };
    downloadReportPdf: {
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
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/pdf": string;
                };
            };
            default: components["responses"]["Error"];
        };
    };
    getOpenApiDocument: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        openapi: string;
                    } & {
                        [key: string]: unknown;
                    };
                };
            };
            default: components["responses"]["Error"];
        };
    };
    "audit.list": {
        parameters: {
            query: {
                input: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        result: {
                            data: {
                                /** @description Latest first */
                                items: components["schemas"]["AuditEvent"][];
                                nextCursor: string | null;
                            };
                        };
                    };
                };
            };
            default: components["responses"]["Error"];
        };
    };
    "audit.listEntryHistory": {
        parameters: {
            query: {
                input: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        result: {
                            data: {
                                /** @description Latest first */
                                items: components["schemas"]["AuditEvent"][];
                                nextCursor: string | null;
                            };
                        };
                    };
                };
            };
            default: components["responses"]["Error"];
        };
    };
    "check.list": {
        parameters: {
            query: {
                input: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        result: {
                            data: {
                                items: components["schemas"]["Finding"][];
                                nextCursor: string | null;
                            };
                        };
                    };
                };
            };
            default: components["responses"]["Error"];
        };
    };
    "check.getCounts": {
        parameters: {
            query: {
                input: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        result: {
                            data: components["schemas"]["FindingCounts"];
                        };
                    };
                };
            };
            default: components["responses"]["Error"];
        };
    };
    "check.getCoverage": {
        parameters: {
            query: {
                input: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        result: {
                            data: components["schemas"]["Coverage"];
                        };
                    };
                };
            };
            default: components["responses"]["Error"];
        };
    };
    "check.inspectEntry": {
        parameters: {
            query: {
                input: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        result: {
                            data: components["schemas"]["CandidateCheck"];
                        };
                    };
                };
            };
            default: components["responses"]["Error"];
        };
    };
    "check.confirmAmount": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["check.confirmAmount.input"];
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        result: {
                            data: {
                                findingId: string;
                                amount: number;
                            };
                        };
                    };
                };
            };
            default: components["responses"]["Error"];
        };
    };
    "check.markNoActivity": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["check.markNoActivity.input"];
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        result: {
                            data: {
                                periodId: string;
                                facilityId: string;
                                /** @enum {string} */
                                category: "stationary_fuel" | "mobile_fuel" | "refrigerants" | "process_emissions" | "electricity" | "heating_cooling" | "flights" | "business_travel" | "waste" | "commuting" | "freight" | "purchased_goods" | "water" | "upstream_energy" | "sold_products";
                                year: number;
                                month: number;
                            };
                        };
                    };
                };
            };
            default: components["responses"]["Error"];
        };
    };
    "check.unmarkNoActivity": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["check.unmarkNoActivity.input"];
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        result: {
                            data: {
                                periodId: string;
                                facilityId: string;
                                /** @enum {string} */
                                category: "stationary_fuel" | "mobile_fuel" | "refrigerants" | "process_emissions" | "electricity" | "heating_cooling" | "flights" | "business_travel" | "waste" | "commuting" | "freight" | "purchased_goods" | "water" | "upstream_energy" | "sold_products";
                                year: number;
                                month: number;
                            };
                        };
                    };
                };
            };
            default: components["responses"]["Error"];
        };
    };
    "dashboard.get": {
        parameters: {
            query: {
                input: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        result: {
                            data: components["schemas"]["Dashboard"];
                        };
                    };
                };
            };
            default: components["responses"]["Error"];
        };
    };
    "disclosures.get": {
        parameters: {
            query: {
                input: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        result: {
                            data: components["schemas"]["PeriodDisclosures"];
                        };
                    };
                };
            };
            default: components["responses"]["Error"];
        };
    };
    "disclosures.update": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["disclosures.update.input"];
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        result: {
                            data: components["schemas"]["PeriodDisclosures"];
                        };
                    };
                };
            };
            default: components["responses"]["Error"];
        };
    };
    "deletionRequest.getCurrent": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        result: {
                            data: components["schemas"]["DeletionRequest"] | null;
                        };
                    };
                };
            };
            default: components["responses"]["Error"];
        };
    };
    "deletionRequest.create": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        result: {
                            data: components["schemas"]["DeletionRequest"];
                        };
                    };
                };
            };
            default: components["responses"]["Error"];
        };
    };
    "entry.list": {
        parameters: {
            query: {
                input: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        result: {
                            data: {
                                items: components["schemas"]["Entry"][];
                                nextCursor: string | null;
                                /** @description Of all entries that match the filters */
                                entryCount: number;
                                totalCo2eKg: number;
                                monthTotals: {
                                    month: number;
                                    co2eKg: number;
                                }[];
                            };
                        };
                    };
                };
            };
            default: components["responses"]["Error"];
        };
    };
    "entry.listRecent": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        result: {
                            data: {
                                items: components["schemas"]["RecentEntry"][];
                            };
                        };
                    };
                };
            };
            default: components["responses"]["Error"];
        };
    };
    "entry.get": {
        parameters: {
            query: {
                input: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        result: {
                            data: {
                                id: string;
                                companyId: string;
                                facilityId: string;
                                facilityName: string;
                                periodId: string;
                                factorId: string;
                                factorName: string;
                                /** @enum {number} */
                                scope: 1 | 2 | 3;
                                /** @enum {string} */
                                category: "stationary_fuel" | "mobile_fuel" | "refrigerants" | "process_emissions" | "electricity" | "heating_cooling" | "flights" | "business_travel" | "waste" | "commuting" | "freight" | "purchased_goods" | "water" | "upstream_energy" | "sold_products";
                                year: number;
                                month: number;
                                quantity: number;
                                /** @enum {string} */
                                unit: "kWh" | "L" | "m3" | "kg" | "t" | "km" | "passenger_km" | "tonne_km" | "room_night" | "mile" | "MWh" | "GJ" | "MMBtu" | "therm" | "US_gallon" | "hour" | "EUR" | "USD";
                                /** @description In the factor's unit */
                                convertedQuantity: number;
                                co2eKg: number;
                                marketCo2eKg: number;
                                /** @enum {string} */
                                gwpSetId: "AR4" | "AR5" | "AR6";
                                marketInstrument: {
                                    /** @enum {string} */
                                    type: "certificate" | "contract" | "supplier_rate";
                                    coveredQuantity: number;
                                    kgCo2ePerUnit: number;
                                    residualKgCo2ePerUnit?: number;
                                } | null;
                                isEstimated: boolean;
                                note: string;
                                photoKeys: string[];
                                version: number;
                                createdBy: string;
                                createdByName: string;
                                /** Format: date-time */
                                createdAt: string;
                                /** Format: date-time */
                                updatedAt: string;
                                factor: components["schemas"]["Factor"];
                            };
                        };
                    };
                };
            };
            default: components["responses"]["Error"];
        };
    };
    "entry.create": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["entry.create.input"];
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        result: {
                            data: components["schemas"]["Entry"];
                        };
                    };
                };
            };
            default: components["responses"]["Error"];
        };
    };
    "entry.update": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["entry.update.input"];
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        result: {
                            data: components["schemas"]["Entry"];
                        };
                    };
                };
            };
            default: components["responses"]["Error"];
        };
    };
    "entry.delete": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["entry.delete.input"];
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        result: {
                            data: components["schemas"]["Entry"];
                        };
                    };
                };
            };
            default: components["responses"]["Error"];
        };
    };
    "facility.list": {
        parameters: {
            query: {
                input: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        result: {
                            data: {
                                items: components["schemas"]["FacilitySummary"][];
                            };
                        };
                    };
                };
            };
            default: components["responses"]["Error"];
        };
    };
    "facility.get": {
        parameters: {
            query: {
                input: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        result: {
                            data: {
                                id: string;
                                companyId: string;
                                name: string;
                                /** @enum {string} */
                                type: "office" | "plant" | "warehouse" | "store" | "other";
                                country: string;
                                city: string;
                                areaM2: number | null;
                                archived: boolean;
                                /** @description In any period; such a facility cannot be deleted */
                                hasEntries: boolean;
                            };
                        };
                    };
                };
            };
            default: components["responses"]["Error"];
        };
    };
    "facility.create": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["facility.create.input"];
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        result: {
                            data: components["schemas"]["Facility"];
                        };
                    };
                };
            };
            default: components["responses"]["Error"];
        };
    };
    "facility.update": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["facility.update.input"];
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        result: {
                            data: components["schemas"]["Facility"];
                        };
                    };
                };
            };
            default: components["responses"]["Error"];
        };
    };
    "facility.archive": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["facility.archive.input"];
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        result: {
                            data: components["schemas"]["Facility"];
                        };
                    };
                };
            };
            default: components["responses"]["Error"];
        };
    };
    "facility.restore": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["facility.restore.input"];
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        result: {
                            data: components["schemas"]["Facility"];
                        };
                    };
                };
            };
            default: components["responses"]["Error"];
        };
    };
    "facility.delete": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["facility.delete.input"];
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        result: {
                            data: components["schemas"]["Facility"];
                        };
                    };
                };
            };
            default: components["responses"]["Error"];
        };
    };
    "factor.list": {
        parameters: {
            query: {
                input: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        result: {
                            data: {
                                /** @description Best match first */
                                items: components["schemas"]["Factor"][];
                                nextCursor: string | null;
                            };
                        };
                    };
                };
            };
            default: components["responses"]["Error"];
        };
    };
    "factor.listCompany": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        result: {
                            data: {
                                items: components["schemas"]["Factor"][];
                            };
                        };
                    };
                };
            };
            default: components["responses"]["Error"];
        };
    };
    "factor.listLibraryChanges": {
        parameters: {
            query: {
                input: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        result: {
                            data: {
                                factors: components["schemas"]["Factor"][];
                                sources: components["schemas"]["FactorSource"][];
                            };
                        };
                    };
                };
            };
            default: components["responses"]["Error"];
        };
    };
    "factor.create": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["factor.create.input"];
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        result: {
                            data: components["schemas"]["Factor"];
                        };
                    };
                };
            };
            default: components["responses"]["Error"];
        };
    };
    "factor.archive": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["factor.archive.input"];
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        result: {
                            data: components["schemas"]["Factor"];
                        };
                    };
                };
            };
            default: components["responses"]["Error"];
        };
    };
    "gwpSet.list": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        result: {
                            data: {
                                items: components["schemas"]["GwpSet"][];
                            };
                        };
                    };
                };
            };
            default: components["responses"]["Error"];
        };
    };
    "import.list": {
        parameters: {
            query: {
                input: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        result: {
                            data: {
                                items: components["schemas"]["Import"][];
                                nextCursor: string | null;
                            };
                        };
                    };
                };
            };
            default: components["responses"]["Error"];
        };
    };
    "import.get": {
        parameters: {
            query: {
                input: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        result: {
                            data: components["schemas"]["ImportDetail"];
                        };
                    };
                };
            };
            default: components["responses"]["Error"];
        };
    };
    "import.commit": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["import.commit.input"];
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        result: {
                            data: components["schemas"]["Import"];
                        };
                    };
                };
            };
            default: components["responses"]["Error"];
        };
    };
    "import.undo": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["import.undo.input"];
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        result: {
                            data: components["schemas"]["ImportDetail"];
                        };
                    };
                };
            };
            default: components["responses"]["Error"];
        };
    };
    "member.list": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        result: {
                            data: {
                                items: components["schemas"]["Member"][];
                            };
                        };
                    };
                };
            };
            default: components["responses"]["Error"];
        };
    };
    "member.update": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["member.update.input"];
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        result: {
                            data: components["schemas"]["Member"];
                        };
                    };
                };
            };
            default: components["responses"]["Error"];
        };
    };
    "period.list": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        result: {
                            data: {
                                items: components["schemas"]["Period"][];
                            };
                        };
                    };
                };
            };
            default: components["responses"]["Error"];
        };
    };
    "period.create": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["period.create.input"];
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        result: {
                            data: components["schemas"]["Period"];
                        };
                    };
                };
            };
            default: components["responses"]["Error"];
        };
    };
    "period.update": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["period.update.input"];
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        result: {
                            data: components["schemas"]["Period"];
                        };
                    };
                };
            };
            default: components["responses"]["Error"];
        };
    };
    "period.reopen": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["period.reopen.input"];
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        result: {
                            data: components["schemas"]["Period"];
                        };
                    };
                };
            };
            default: components["responses"]["Error"];
        };
    };
    "report.list": {
        parameters: {
            query: {
                input: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        result: {
                            data: {
                                items: components["schemas"]["Report"][];
                            };
                        };
                    };
                };
            };
            default: components["responses"]["Error"];
        };
    };
    "report.get": {
        parameters: {
            query: {
                input: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        result: {
                            data: components["schemas"]["Report"];
                        };
                    };
                };
            };
            default: components["responses"]["Error"];
        };
    };
    "report.generate": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["report.generate.input"];
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        result: {
                            data: components["schemas"]["Report"];
                        };
                    };
                };
            };
            default: components["responses"]["Error"];
        };
    };
    "report.submit": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["report.submit.input"];
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        result: {
                            data: components["schemas"]["Report"];
                        };
                    };
                };
            };
            default: components["responses"]["Error"];
        };
    };
    "report.approve": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["report.approve.input"];
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        result: {
                            data: components["schemas"]["Report"];
                        };
                    };
                };
            };
            default: components["responses"]["Error"];
        };
    };
    "report.reject": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["report.reject.input"];
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        result: {
                            data: components["schemas"]["Report"];
                        };
                    };
                };
            };
            default: components["responses"]["Error"];
        };
    };
    "target.get": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        result: {
                            data: {
                                /** @description Null if the company has no target */
                                progress: components["schemas"]["TargetProgress"] | null;
                                /** @description One per reporting period, earliest first */
                                yearTotals: {
                                    year: number;
                                    isPartial: boolean;
                                    scopes: {
                                        /** @enum {number} */
                                        scope: 1 | 2 | 3;
                                        co2eKg: number;
                                    }[];
                                    disclosedBase?: {
                                        year: number;
                                        co2eKg: number;
                                    };
                                }[];
                            };
                        };
                    };
                };
            };
            default: components["responses"]["Error"];
        };
    };
    "target.set": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["target.set.input"];
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        result: {
                            data: components["schemas"]["ReductionTarget"];
                        };
                    };
                };
            };
            default: components["responses"]["Error"];
        };
    };
    "target.delete": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        result: {
                            data: components["schemas"]["ReductionTarget"];
                        };
                    };
                };
            };
            default: components["responses"]["Error"];
        };
    };
    "user.getCurrent": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        result: {
                            data: components["schemas"]["CurrentUser"];
                        };
                    };
                };
            };
            default: components["responses"]["Error"];
        };
    };
    "user.changePassword": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["user.changePassword.input"];
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        result: {
                            data: components["schemas"]["CurrentUser"];
                        };
                    };
                };
            };
            default: components["responses"]["Error"];
        };
    };
}
