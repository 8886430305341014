openapi: 3.1.0
info:
  title: Twoshift API
  version: 0.1.0
paths:
  /auth/logout:
    post:
      operationId: logout
      description: Revoke this device's token.
      tags:
      - auth
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The request is invalid.
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The bearer token is missing, unknown or revoked.
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: A service that the request needs is unavailable.
  /auth/request:
    post:
      operationId: requestCode
      description: E-mail a sign-in code. The response is the same whether or not
        the account exists.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SignInRequest'
        required: true
      responses:
        '204':
          description: No response body
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The request is invalid.
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The request body is too large.
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The request body is not JSON.
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: A service that the request needs is unavailable.
  /auth/verify:
    post:
      operationId: verifyCode
      description: Exchange a sign-in code for a session. The first sign-in creates
        the account.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/VerificationRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The request is invalid.
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The request body is too large.
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The request body is not JSON.
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: A service that the request needs is unavailable.
  /changes:
    post:
      operationId: pushChanges
      description: Apply a batch of changes in order. An invalid change is rejected
        by itself.
      tags:
      - changes
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ChangesRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ChangeResults'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The request is invalid.
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The bearer token is missing, unknown or revoked.
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The request body is too large.
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The request body is not JSON.
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: A service that the request needs is unavailable.
  /health:
    get:
      operationId: getHealth
      description: Answer 200 when the database does.
      tags:
      - health
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The request is invalid.
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: A service that the request needs is unavailable.
  /holidays:
    get:
      operationId: listHolidays
      description: List the public holidays of one year, by date.
      parameters:
      - in: query
        name: country
        schema:
          type: string
          minLength: 1
        required: true
      - in: query
        name: language
        schema:
          enum:
          - en
          - es
          type: string
          default: en
          minLength: 1
      - in: query
        name: region
        schema:
          type: string
          default: ''
          maxLength: 40
      - in: query
        name: year
        schema:
          type: integer
          maximum: 2099
          minimum: 2000
        required: true
      tags:
      - holidays
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Holiday'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The request is invalid.
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The bearer token is missing, unknown or revoked.
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: A service that the request needs is unavailable.
  /holidays/regions:
    get:
      operationId: listHolidayRegions
      description: List the regions of a country that have their own holiday table,
        by name.
      parameters:
      - in: query
        name: country
        schema:
          type: string
          minLength: 1
        required: true
      tags:
      - holidays
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/HolidayRegion'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The request is invalid.
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The bearer token is missing, unknown or revoked.
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: A service that the request needs is unavailable.
  /households:
    post:
      operationId: createHousehold
      description: Create a household. A user who already has one gets that household,
        unchanged.
      tags:
      - households
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CreateHouseholdRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Household'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The request is invalid.
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The bearer token is missing, unknown or revoked.
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The request body is too large.
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The request body is not JSON.
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: A service that the request needs is unavailable.
  /households/invite:
    post:
      operationId: renewInvite
      description: Replace the household's invite code with one that lasts 7 days.
      tags:
      - households
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Household'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The request is invalid.
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The bearer token is missing, unknown or revoked.
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: A service that the request needs is unavailable.
  /households/join:
    post:
      operationId: joinHousehold
      description: Join the household of an invite code. The caller's rows move with
        them.
      tags:
      - households
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/JoinHouseholdRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Household'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The request is invalid.
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The bearer token is missing, unknown or revoked.
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '410':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The request body is too large.
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The request body is not JSON.
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: A service that the request needs is unavailable.
  /households/leave:
    post:
      operationId: leaveHousehold
      description: Leave the household and keep one's own rows. Without a household,
        nothing changes.
      tags:
      - households
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The request is invalid.
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The bearer token is missing, unknown or revoked.
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: A service that the request needs is unavailable.
  /me:
    delete:
      operationId: deleteAccount
      description: Delete the caller's account and rows at once.
      tags:
      - me
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The request is invalid.
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The bearer token is missing, unknown or revoked.
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: A service that the request needs is unavailable.
  /sync:
    get:
      operationId: pullChanges
      description: Return the rows that changed after `since`, or a snapshot of the
        household.
      parameters:
      - in: query
        name: since
        schema:
          type: string
          format: date-time
        description: The `cursor` of the previous pull.
      tags:
      - sync
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Pull'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The request is invalid.
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The bearer token is missing, unknown or revoked.
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: A service that the request needs is unavailable.
components:
  schemas:
    AcceptedResult:
      type: object
      properties:
        id:
          type: string
        status:
          $ref: '#/components/schemas/AcceptedStatus'
      required:
      - id
      - status
    AcceptedStatus:
      enum:
      - applied
      - superseded
      type: string
    Assignment:
      type: object
      properties:
        id:
          type: string
          format: uuid
        householdId:
          type: string
          format: uuid
          readOnly: true
        updatedAt:
          type: string
          format: date-time
        deleted:
          type: boolean
        userId:
          type: string
          format: uuid
          readOnly: true
        date:
          type: string
          format: date
        shiftTypeId:
          type:
          - string
          - 'null'
          format: uuid
        source:
          $ref: '#/components/schemas/AssignmentSource'
        patternId:
          type:
          - string
          - 'null'
          format: uuid
        startOverride:
          type:
          - string
          - 'null'
          pattern: ^([01]\d|2[0-3]):[0-5]\d$
        endOverride:
          type:
          - string
          - 'null'
          pattern: ^([01]\d|2[0-3]):[0-5]\d$
      required:
      - date
      - deleted
      - endOverride
      - householdId
      - id
      - patternId
      - shiftTypeId
      - source
      - startOverride
      - updatedAt
      - userId
    AssignmentDeleteRequest:
      type: object
      properties:
        payload:
          $ref: '#/components/schemas/DeletionRequest'
        id:
          type: string
          format: uuid
        entity:
          type: string
          const: assignment
        op:
          type: string
          const: delete
        createdAt:
          type: string
          format: date-time
          description: When the change was queued. Unused.
      required:
      - entity
      - id
      - op
      - payload
    AssignmentRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        updatedAt:
          type: string
          format: date-time
        deleted:
          type: boolean
        date:
          type: string
          format: date
        shiftTypeId:
          type:
          - string
          - 'null'
          format: uuid
        source:
          $ref: '#/components/schemas/AssignmentSource'
        patternId:
          type:
          - string
          - 'null'
          format: uuid
        startOverride:
          type:
          - string
          - 'null'
          pattern: ^([01]\d|2[0-3]):[0-5]\d$
        endOverride:
          type:
          - string
          - 'null'
          pattern: ^([01]\d|2[0-3]):[0-5]\d$
      required:
      - date
      - id
      - patternId
      - shiftTypeId
      - source
      - updatedAt
    AssignmentSource:
      enum:
      - pattern
      - manual
      type: string
    AssignmentUpsertRequest:
      type: object
      properties:
        payload:
          $ref: '#/components/schemas/AssignmentRequest'
        id:
          type: string
          format: uuid
        entity:
          type: string
          const: assignment
        op:
          type: string
          const: upsert
        createdAt:
          type: string
          format: date-time
          description: When the change was queued. Unused.
      required:
      - entity
      - id
      - op
      - payload
    CareNeed:
      type: object
      properties:
        id:
          type: string
          format: uuid
        householdId:
          type: string
          format: uuid
          readOnly: true
        updatedAt:
          type: string
          format: date-time
        deleted:
          type: boolean
        weekdays:
          type: array
          items:
            type: integer
            maximum: 7
            minimum: 1
          maxItems: 7
          minItems: 1
        start:
          type: string
          pattern: ^([01]\d|2[0-3]):[0-5]\d$
        end:
          type: string
          pattern: ^([01]\d|2[0-3]):[0-5]\d$
        active:
          type: boolean
        startDate:
          type:
          - string
          - 'null'
          format: date
        endDate:
          type:
          - string
          - 'null'
          format: date
        excludedDates:
          type: array
          items:
            type: string
            format: date
          maxItems: 1000
        label:
          type: string
          maxLength: 30
      required:
      - active
      - deleted
      - end
      - endDate
      - excludedDates
      - householdId
      - id
      - label
      - start
      - startDate
      - updatedAt
      - weekdays
    CareNeedDeleteRequest:
      type: object
      properties:
        payload:
          $ref: '#/components/schemas/DeletionRequest'
        id:
          type: string
          format: uuid
        entity:
          type: string
          const: careNeed
        op:
          type: string
          const: delete
        createdAt:
          type: string
          format: date-time
          description: When the change was queued. Unused.
      required:
      - entity
      - id
      - op
      - payload
    CareNeedRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        updatedAt:
          type: string
          format: date-time
        deleted:
          type: boolean
        weekdays:
          type: array
          items:
            type: integer
            maximum: 7
            minimum: 1
          maxItems: 7
          minItems: 1
        start:
          type: string
          pattern: ^([01]\d|2[0-3]):[0-5]\d$
        end:
          type: string
          pattern: ^([01]\d|2[0-3]):[0-5]\d$
        active:
          type: boolean
        startDate:
          type:
          - string
          - 'null'
          format: date
        endDate:
          type:
          - string
          - 'null'
          format: date
        excludedDates:
          type: array
          items:
            type: string
            format: date
          maxItems: 1000
        label:
          type: string
          minLength: 1
          maxLength: 30
      required:
      - active
      - end
      - id
      - label
      - start
      - updatedAt
      - weekdays
    CareNeedUpsertRequest:
      type: object
      properties:
        payload:
          $ref: '#/components/schemas/CareNeedRequest'
        id:
          type: string
          format: uuid
        entity:
          type: string
          const: careNeed
        op:
          type: string
          const: upsert
        createdAt:
          type: string
          format: date-time
          description: When the change was queued. Unused.
        baseExcludedDates:
          type: array
          items:
            type: string
            format: date
          description: '`excludedDates` before the edit. Only the difference is then
            applied.'
          maxItems: 1000
      required:
      - entity
      - id
      - op
      - payload
    CaregiverWindow:
      type: object
      properties:
        id:
          type: string
          format: uuid
        householdId:
          type: string
          format: uuid
          readOnly: true
        updatedAt:
          type: string
          format: date-time
        deleted:
          type: boolean
        weekdays:
          type: array
          items:
            type: integer
            maximum: 7
            minimum: 1
          maxItems: 7
          minItems: 1
        start:
          type: string
          pattern: ^([01]\d|2[0-3]):[0-5]\d$
        end:
          type: string
          pattern: ^([01]\d|2[0-3]):[0-5]\d$
        active:
          type: boolean
        startDate:
          type:
          - string
          - 'null'
          format: date
        endDate:
          type:
          - string
          - 'null'
          format: date
        excludedDates:
          type: array
          items:
            type: string
            format: date
          maxItems: 1000
        caregiverName:
          type: string
          maxLength: 30
      required:
      - active
      - caregiverName
      - deleted
      - end
      - endDate
      - excludedDates
      - householdId
      - id
      - start
      - startDate
      - updatedAt
      - weekdays
    CaregiverWindowDeleteRequest:
      type: object
      properties:
        payload:
          $ref: '#/components/schemas/DeletionRequest'
        id:
          type: string
          format: uuid
        entity:
          type: string
          const: caregiverWindow
        op:
          type: string
          const: delete
        createdAt:
          type: string
          format: date-time
          description: When the change was queued. Unused.
      required:
      - entity
      - id
      - op
      - payload
    CaregiverWindowRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        updatedAt:
          type: string
          format: date-time
        deleted:
          type: boolean
        weekdays:
          type: array
          items:
            type: integer
            maximum: 7
            minimum: 1
          maxItems: 7
          minItems: 1
        start:
          type: string
          pattern: ^([01]\d|2[0-3]):[0-5]\d$
        end:
          type: string
          pattern: ^([01]\d|2[0-3]):[0-5]\d$
        active:
          type: boolean
        startDate:
          type:
          - string
          - 'null'
          format: date
        endDate:
          type:
          - string
          - 'null'
          format: date
        excludedDates:
          type: array
          items:
            type: string
            format: date
          maxItems: 1000
        caregiverName:
          type: string
          minLength: 1
          maxLength: 30
      required:
      - active
      - caregiverName
      - end
      - id
      - start
      - updatedAt
      - weekdays
    CaregiverWindowUpsertRequest:
      type: object
      properties:
        payload:
          $ref: '#/components/schemas/CaregiverWindowRequest'
        id:
          type: string
          format: uuid
        entity:
          type: string
          const: caregiverWindow
        op:
          type: string
          const: upsert
        createdAt:
          type: string
          format: date-time
          description: When the change was queued. Unused.
        baseExcludedDates:
          type: array
          items:
            type: string
            format: date
          description: '`excludedDates` before the edit. Only the difference is then
            applied.'
          maxItems: 1000
      required:
      - entity
      - id
      - op
      - payload
    ChangeRequest:
      oneOf:
      - $ref: '#/components/schemas/ProfileUpsertRequest'
      - $ref: '#/components/schemas/HouseholdUpsertRequest'
      - $ref: '#/components/schemas/ShiftTypeUpsertRequest'
      - $ref: '#/components/schemas/ShiftTypeDeleteRequest'
      - $ref: '#/components/schemas/PatternUpsertRequest'
      - $ref: '#/components/schemas/PatternDeleteRequest'
      - $ref: '#/components/schemas/AssignmentUpsertRequest'
      - $ref: '#/components/schemas/AssignmentDeleteRequest'
      - $ref: '#/components/schemas/EventUpsertRequest'
      - $ref: '#/components/schemas/EventDeleteRequest'
      - $ref: '#/components/schemas/CareNeedUpsertRequest'
      - $ref: '#/components/schemas/CareNeedDeleteRequest'
      - $ref: '#/components/schemas/CaregiverWindowUpsertRequest'
      - $ref: '#/components/schemas/CaregiverWindowDeleteRequest'
      - $ref: '#/components/schemas/ConflictUpsertRequest'
    ChangeResult:
      oneOf:
      - $ref: '#/components/schemas/AcceptedResult'
      - $ref: '#/components/schemas/RejectedResult'
    ChangeResults:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/ChangeResult'
      required:
      - results
    ChangesRequest:
      type: object
      properties:
        changes:
          type: array
          items:
            $ref: '#/components/schemas/ChangeRequest'
          maxItems: 500
      required:
      - changes
    Colour:
      enum:
      - blue
      - teal
      - olive
      - amber
      - orange
      - rose
      - violet
      - slate
      type: string
    Conflict:
      type: object
      description: A change sets only `state`, which holds while detection finds the
        same `intervals`.
      properties:
        id:
          type: string
          format: uuid
        householdId:
          type: string
          format: uuid
          readOnly: true
        updatedAt:
          type: string
          format: date-time
        deleted:
          type: boolean
        type:
          $ref: '#/components/schemas/ConflictType'
        date:
          type: string
          format: date
        start:
          type: string
          format: date-time
          readOnly: true
        end:
          type: string
          format: date-time
          readOnly: true
        intervals:
          type: array
          items:
            $ref: '#/components/schemas/Interval'
          maxItems: 1000
          minItems: 1
        userIds:
          type: array
          items:
            type: string
            format: uuid
          readOnly: true
        refIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 2
          minItems: 1
        state:
          $ref: '#/components/schemas/ConflictState'
        fingerprint:
          type: string
          readOnly: true
      required:
      - date
      - deleted
      - end
      - fingerprint
      - householdId
      - id
      - intervals
      - refIds
      - start
      - state
      - type
      - updatedAt
      - userIds
    ConflictRequest:
      type: object
      description: A change sets only `state`, which holds while detection finds the
        same `intervals`.
      properties:
        id:
          type: string
          format: uuid
        updatedAt:
          type: string
          format: date-time
        deleted:
          type: boolean
        type:
          $ref: '#/components/schemas/ConflictType'
        date:
          type: string
          format: date
        intervals:
          type: array
          items:
            $ref: '#/components/schemas/IntervalRequest'
          maxItems: 1000
          minItems: 1
        refIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 2
          minItems: 1
        state:
          $ref: '#/components/schemas/ConflictState'
      required:
      - date
      - id
      - intervals
      - refIds
      - state
      - type
      - updatedAt
    ConflictState:
      enum:
      - open
      - acknowledged
      - resolved
      type: string
    ConflictType:
      enum:
      - uncovered
      - self_overlap
      - required_unavailable
      type: string
    ConflictUpsertRequest:
      type: object
      properties:
        payload:
          $ref: '#/components/schemas/ConflictRequest'
        id:
          type: string
          format: uuid
        entity:
          type: string
          const: conflict
        op:
          type: string
          const: upsert
        createdAt:
          type: string
          format: date-time
          description: When the change was queued. Unused.
      required:
      - entity
      - id
      - op
      - payload
    CreateHouseholdRequest:
      type: object
      properties:
        profile:
          $ref: '#/components/schemas/OnboardingProfileRequest'
      required:
      - profile
    DeletionRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        updatedAt:
          type: string
          format: date-time
      required:
      - id
      - updatedAt
    Error:
      type: object
      properties:
        code:
          type: string
        message:
          type: string
      required:
      - code
      - message
    Event:
      type: object
      properties:
        id:
          type: string
          format: uuid
        householdId:
          type: string
          format: uuid
          readOnly: true
        updatedAt:
          type: string
          format: date-time
        deleted:
          type: boolean
        ownerId:
          type: string
          description: A member's id, or `shared`.
        createdBy:
          type: string
          format: uuid
          description: Set by the server. In an upsert, the creator that `requires`
            is relative to.
        title:
          type: string
          maxLength: 80
        note:
          type: string
          maxLength: 500
        start:
          type: string
          format: date-time
        end:
          type: string
          format: date-time
        allDay:
          type: boolean
        timeZone:
          type: string
          description: Defaults to the caller's zone.
          maxLength: 64
        requires:
          $ref: '#/components/schemas/EventRequires'
        providesChildcare:
          type: boolean
          default: false
        reminderMinutes:
          oneOf:
          - $ref: '#/components/schemas/ReminderMinutes'
          - $ref: '#/components/schemas/NullEnum'
        repeat:
          $ref: '#/components/schemas/Repeat'
        excludedDates:
          type: array
          items:
            type: string
            format: date
          maxItems: 1000
      required:
      - allDay
      - createdBy
      - deleted
      - end
      - excludedDates
      - householdId
      - id
      - note
      - ownerId
      - providesChildcare
      - reminderMinutes
      - repeat
      - requires
      - start
      - timeZone
      - title
      - updatedAt
    EventDeleteRequest:
      type: object
      properties:
        payload:
          $ref: '#/components/schemas/DeletionRequest'
        id:
          type: string
          format: uuid
        entity:
          type: string
          const: event
        op:
          type: string
          const: delete
        createdAt:
          type: string
          format: date-time
          description: When the change was queued. Unused.
      required:
      - entity
      - id
      - op
      - payload
    EventRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        updatedAt:
          type: string
          format: date-time
        deleted:
          type: boolean
        ownerId:
          type: string
          description: A member's id, or `shared`.
        createdBy:
          type: string
          format: uuid
          description: Set by the server. In an upsert, the creator that `requires`
            is relative to.
        title:
          type: string
          minLength: 1
          maxLength: 80
        note:
          type: string
          maxLength: 500
        start:
          type: string
          format: date-time
        end:
          type: string
          format: date-time
        allDay:
          type: boolean
        timeZone:
          type: string
          minLength: 1
          description: Defaults to the caller's zone.
          maxLength: 64
        requires:
          $ref: '#/components/schemas/EventRequires'
        providesChildcare:
          type: boolean
          default: false
        reminderMinutes:
          oneOf:
          - $ref: '#/components/schemas/ReminderMinutes'
          - $ref: '#/components/schemas/NullEnum'
        repeat:
          $ref: '#/components/schemas/RepeatRequest'
        excludedDates:
          type: array
          items:
            type: string
            format: date
          maxItems: 1000
      required:
      - allDay
      - end
      - id
      - note
      - ownerId
      - reminderMinutes
      - repeat
      - requires
      - start
      - title
      - updatedAt
    EventRequires:
      enum:
      - me
      - partner
      - both
      - either
      - none
      type: string
    EventUpsertRequest:
      type: object
      properties:
        payload:
          $ref: '#/components/schemas/EventRequest'
        id:
          type: string
          format: uuid
        entity:
          type: string
          const: event
        op:
          type: string
          const: upsert
        createdAt:
          type: string
          format: date-time
          description: When the change was queued. Unused.
        baseExcludedDates:
          type: array
          items:
            type: string
            format: date
          description: '`excludedDates` before the edit. Only the difference is then
            applied.'
          maxItems: 1000
      required:
      - entity
      - id
      - op
      - payload
    Health:
      type: object
      properties:
        status:
          type: string
      required:
      - status
    Holiday:
      type: object
      properties:
        country:
          type: string
        date:
          type: string
          format: date
        localName:
          type: string
        name:
          type: string
      required:
      - country
      - date
      - localName
      - name
    HolidayRegion:
      type: object
      properties:
        code:
          type: string
        name:
          type: string
      required:
      - code
      - name
    Household:
      type: object
      properties:
        id:
          type: string
          format: uuid
        timeZone:
          type: string
          maxLength: 64
        inviteCode:
          type: string
        inviteExpiresAt:
          type: string
          format: date-time
        createdAt:
          type: string
          format: date-time
        updatedAt:
          type: string
          format: date-time
        memberIds:
          type: array
          items:
            type: string
            format: uuid
          readOnly: true
      required:
      - createdAt
      - id
      - inviteCode
      - inviteExpiresAt
      - memberIds
      - timeZone
      - updatedAt
    HouseholdSettingsRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        updatedAt:
          type: string
          format: date-time
        timeZone:
          type: string
          minLength: 1
          maxLength: 64
      required:
      - id
      - timeZone
      - updatedAt
    HouseholdUpsertRequest:
      type: object
      properties:
        payload:
          $ref: '#/components/schemas/HouseholdSettingsRequest'
        id:
          type: string
          format: uuid
        entity:
          type: string
          const: household
        op:
          type: string
          const: upsert
        createdAt:
          type: string
          format: date-time
          description: When the change was queued. Unused.
      required:
      - entity
      - id
      - op
      - payload
    Interval:
      type: object
      properties:
        start:
          type: string
          format: date-time
        end:
          type: string
          format: date-time
      required:
      - end
      - start
    IntervalRequest:
      type: object
      properties:
        start:
          type: string
          format: date-time
        end:
          type: string
          format: date-time
      required:
      - end
      - start
    JoinHouseholdRequest:
      type: object
      properties:
        inviteCode:
          type: string
          minLength: 1
          maxLength: 32
        profile:
          $ref: '#/components/schemas/OnboardingProfileRequest'
      required:
      - inviteCode
      - profile
    Language:
      enum:
      - en
      - es
      type: string
    Member:
      type: object
      description: What the members of a household see of each other.
      properties:
        displayName:
          type: string
          maxLength: 30
        colour:
          $ref: '#/components/schemas/Colour'
        timeZone:
          type: string
          maxLength: 64
        id:
          type: string
          format: uuid
      required:
      - colour
      - displayName
      - id
      - timeZone
    NotificationPrefs:
      type: object
      properties:
        conflicts:
          type: boolean
        reminders:
          type: boolean
        partnerChanges:
          type: boolean
        conflictEmails:
          type: boolean
          default: true
        quietStart:
          type:
          - string
          - 'null'
          pattern: ^([01]\d|2[0-3]):[0-5]\d$
        quietEnd:
          type:
          - string
          - 'null'
          pattern: ^([01]\d|2[0-3]):[0-5]\d$
      required:
      - conflictEmails
      - conflicts
      - partnerChanges
      - quietEnd
      - quietStart
      - reminders
    NotificationPrefsRequest:
      type: object
      properties:
        conflicts:
          type: boolean
        reminders:
          type: boolean
        partnerChanges:
          type: boolean
        conflictEmails:
          type: boolean
          default: true
        quietStart:
          type:
          - string
          - 'null'
          pattern: ^([01]\d|2[0-3]):[0-5]\d$
        quietEnd:
          type:
          - string
          - 'null'
          pattern: ^([01]\d|2[0-3]):[0-5]\d$
      required:
      - conflicts
      - partnerChanges
      - quietEnd
      - quietStart
      - reminders
    NullEnum:
      type: 'null'
    OnboardingProfileRequest:
      type: object
      description: The profile that comes with creating or joining a household.
      properties:
        displayName:
          type: string
          minLength: 1
          maxLength: 30
        colour:
          $ref: '#/components/schemas/Colour'
        timeZone:
          type: string
          minLength: 1
          maxLength: 64
        country:
          type: string
          minLength: 1
      required:
      - colour
      - country
      - displayName
      - timeZone
    Pattern:
      type: object
      properties:
        id:
          type: string
          format: uuid
        householdId:
          type: string
          format: uuid
          readOnly: true
        updatedAt:
          type: string
          format: date-time
        deleted:
          type: boolean
        ownerId:
          type: string
          format: uuid
          readOnly: true
        name:
          type: string
          maxLength: 30
        steps:
          type: array
          items:
            type:
            - string
            - 'null'
            format: uuid
          maxItems: 56
          minItems: 1
        appliedStartDate:
          type:
          - string
          - 'null'
          format: date
        appliedEndDate:
          type:
          - string
          - 'null'
          format: date
        createdAt:
          type: string
          format: date-time
      required:
      - appliedEndDate
      - appliedStartDate
      - createdAt
      - deleted
      - householdId
      - id
      - name
      - ownerId
      - steps
      - updatedAt
    PatternDeleteRequest:
      type: object
      properties:
        payload:
          $ref: '#/components/schemas/DeletionRequest'
        id:
          type: string
          format: uuid
        entity:
          type: string
          const: pattern
        op:
          type: string
          const: delete
        createdAt:
          type: string
          format: date-time
          description: When the change was queued. Unused.
      required:
      - entity
      - id
      - op
      - payload
    PatternRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        updatedAt:
          type: string
          format: date-time
        deleted:
          type: boolean
        name:
          type: string
          minLength: 1
          maxLength: 30
        steps:
          type: array
          items:
            type:
            - string
            - 'null'
            format: uuid
          maxItems: 56
          minItems: 1
        appliedStartDate:
          type:
          - string
          - 'null'
          format: date
        appliedEndDate:
          type:
          - string
          - 'null'
          format: date
        createdAt:
          type: string
          format: date-time
      required:
      - createdAt
      - id
      - name
      - steps
      - updatedAt
    PatternUpsertRequest:
      type: object
      properties:
        payload:
          $ref: '#/components/schemas/PatternRequest'
        id:
          type: string
          format: uuid
        entity:
          type: string
          const: pattern
        op:
          type: string
          const: upsert
        createdAt:
          type: string
          format: date-time
          description: When the change was queued. Unused.
      required:
      - entity
      - id
      - op
      - payload
    ProfileRequest:
      type: object
      description: The fields of a user that they can edit.
      properties:
        displayName:
          type: string
          minLength: 1
          maxLength: 30
        colour:
          $ref: '#/components/schemas/Colour'
        timeZone:
          type: string
          minLength: 1
          maxLength: 64
        country:
          type: string
          minLength: 1
        id:
          type: string
          format: uuid
        holidayRegion:
          type:
          - string
          - 'null'
          minLength: 1
          maxLength: 40
        language:
          allOf:
          - $ref: '#/components/schemas/Language'
          default: en
        pushToken:
          type:
          - string
          - 'null'
          minLength: 1
          maxLength: 255
        defaultReminderMinutes:
          oneOf:
          - $ref: '#/components/schemas/ReminderMinutes'
          - $ref: '#/components/schemas/NullEnum'
        notificationPrefs:
          $ref: '#/components/schemas/NotificationPrefsRequest'
        updatedAt:
          type: string
          format: date-time
      required:
      - colour
      - country
      - displayName
      - id
      - notificationPrefs
      - pushToken
      - timeZone
      - updatedAt
    ProfileUpsertRequest:
      type: object
      properties:
        payload:
          $ref: '#/components/schemas/ProfileRequest'
        id:
          type: string
          format: uuid
        entity:
          type: string
          const: profile
        op:
          type: string
          const: upsert
        createdAt:
          type: string
          format: date-time
          description: When the change was queued. Unused.
      required:
      - entity
      - id
      - op
      - payload
    Pull:
      type: object
      properties:
        cursor:
          type: string
          format: date-time
        isSnapshot:
          type: boolean
          description: Whether the rows replace the whole replica.
        user:
          $ref: '#/components/schemas/User'
        household:
          oneOf:
          - $ref: '#/components/schemas/Household'
          - type: 'null'
        members:
          type: array
          items:
            $ref: '#/components/schemas/Member'
        shiftTypes:
          type: array
          items:
            $ref: '#/components/schemas/ShiftType'
        patterns:
          type: array
          items:
            $ref: '#/components/schemas/Pattern'
        assignments:
          type: array
          items:
            $ref: '#/components/schemas/Assignment'
        events:
          type: array
          items:
            $ref: '#/components/schemas/Event'
        careNeeds:
          type: array
          items:
            $ref: '#/components/schemas/CareNeed'
        caregiverWindows:
          type: array
          items:
            $ref: '#/components/schemas/CaregiverWindow'
        conflicts:
          type: array
          items:
            $ref: '#/components/schemas/Conflict'
      required:
      - assignments
      - careNeeds
      - caregiverWindows
      - conflicts
      - cursor
      - events
      - household
      - isSnapshot
      - members
      - patterns
      - shiftTypes
      - user
    RejectedResult:
      type: object
      properties:
        id:
          type: string
          description: Empty when the change had no string id.
        status:
          type: string
          const: rejected
        code:
          $ref: '#/components/schemas/RejectionCode'
        message:
          type: string
      required:
      - code
      - id
      - message
      - status
    RejectionCode:
      enum:
      - invalid
      - forbidden
      - unknown_reference
      - limit_exceeded
      - no_household
      type: string
    ReminderMinutes:
      enum:
      - 10
      - 60
      - 1440
      type: integer
    Repeat:
      type: object
      properties:
        freq:
          $ref: '#/components/schemas/RepeatFrequency'
        until:
          type:
          - string
          - 'null'
          format: date
      required:
      - freq
      - until
    RepeatFrequency:
      enum:
      - none
      - daily
      - weekly
      - monthly
      type: string
    RepeatRequest:
      type: object
      properties:
        freq:
          $ref: '#/components/schemas/RepeatFrequency'
        until:
          type:
          - string
          - 'null'
          format: date
      required:
      - freq
      - until
    Session:
      type: object
      properties:
        token:
          type: string
        user:
          $ref: '#/components/schemas/User'
      required:
      - token
      - user
    ShiftType:
      type: object
      properties:
        id:
          type: string
          format: uuid
        householdId:
          type: string
          format: uuid
          readOnly: true
        updatedAt:
          type: string
          format: date-time
        deleted:
          type: boolean
        ownerId:
          type: string
          format: uuid
          readOnly: true
        name:
          type: string
          maxLength: 30
        code:
          type: string
          maxLength: 3
        colour:
          $ref: '#/components/schemas/Colour'
        isDayOff:
          type: boolean
        start:
          type:
          - string
          - 'null'
          pattern: ^([01]\d|2[0-3]):[0-5]\d$
        end:
          type:
          - string
          - 'null'
          pattern: ^([01]\d|2[0-3]):[0-5]\d$
        secondPeriodStart:
          type:
          - string
          - 'null'
          pattern: ^([01]\d|2[0-3]):[0-5]\d$
        secondPeriodEnd:
          type:
          - string
          - 'null'
          pattern: ^([01]\d|2[0-3]):[0-5]\d$
        travelMinutes:
          type: integer
          maximum: 180
          minimum: 0
          default: 0
        sleepMinutes:
          type: integer
          maximum: 720
          minimum: 0
          default: 0
      required:
      - code
      - colour
      - deleted
      - end
      - householdId
      - id
      - isDayOff
      - name
      - ownerId
      - secondPeriodEnd
      - secondPeriodStart
      - sleepMinutes
      - start
      - travelMinutes
      - updatedAt
    ShiftTypeDeleteRequest:
      type: object
      properties:
        payload:
          $ref: '#/components/schemas/DeletionRequest'
        id:
          type: string
          format: uuid
        entity:
          type: string
          const: shiftType
        op:
          type: string
          const: delete
        createdAt:
          type: string
          format: date-time
          description: When the change was queued. Unused.
      required:
      - entity
      - id
      - op
      - payload
    ShiftTypeRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        updatedAt:
          type: string
          format: date-time
        deleted:
          type: boolean
        name:
          type: string
          minLength: 1
          maxLength: 30
        code:
          type: string
          minLength: 1
          maxLength: 3
        colour:
          $ref: '#/components/schemas/Colour'
        isDayOff:
          type: boolean
        start:
          type:
          - string
          - 'null'
          pattern: ^([01]\d|2[0-3]):[0-5]\d$
        end:
          type:
          - string
          - 'null'
          pattern: ^([01]\d|2[0-3]):[0-5]\d$
        secondPeriodStart:
          type:
          - string
          - 'null'
          pattern: ^([01]\d|2[0-3]):[0-5]\d$
        secondPeriodEnd:
          type:
          - string
          - 'null'
          pattern: ^([01]\d|2[0-3]):[0-5]\d$
        travelMinutes:
          type: integer
          maximum: 180
          minimum: 0
          default: 0
        sleepMinutes:
          type: integer
          maximum: 720
          minimum: 0
          default: 0
      required:
      - code
      - colour
      - end
      - id
      - isDayOff
      - name
      - start
      - updatedAt
    ShiftTypeUpsertRequest:
      type: object
      properties:
        payload:
          $ref: '#/components/schemas/ShiftTypeRequest'
        id:
          type: string
          format: uuid
        entity:
          type: string
          const: shiftType
        op:
          type: string
          const: upsert
        createdAt:
          type: string
          format: date-time
          description: When the change was queued. Unused.
      required:
      - entity
      - id
      - op
      - payload
    SignInRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        language:
          $ref: '#/components/schemas/Language'
      required:
      - email
    User:
      type: object
      description: The signed-in user. `displayName` and `country` are empty until
        onboarding.
      properties:
        displayName:
          type: string
          maxLength: 30
        colour:
          $ref: '#/components/schemas/Colour'
        timeZone:
          type: string
          maxLength: 64
        country:
          type: string
        id:
          type: string
          format: uuid
        holidayRegion:
          type:
          - string
          - 'null'
          maxLength: 40
        language:
          allOf:
          - $ref: '#/components/schemas/Language'
          default: en
        pushToken:
          type:
          - string
          - 'null'
          maxLength: 255
        defaultReminderMinutes:
          oneOf:
          - $ref: '#/components/schemas/ReminderMinutes'
          - $ref: '#/components/schemas/NullEnum'
        notificationPrefs:
          $ref: '#/components/schemas/NotificationPrefs'
        updatedAt:
          type: string
          format: date-time
        authSubject:
          type: string
        householdId:
          type:
          - string
          - 'null'
          format: uuid
        createdAt:
          type: string
          format: date-time
      required:
      - authSubject
      - colour
      - country
      - createdAt
      - defaultReminderMinutes
      - displayName
      - holidayRegion
      - householdId
      - id
      - language
      - notificationPrefs
      - pushToken
      - timeZone
      - updatedAt
    VerificationRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        code:
          type: string
          minLength: 1
          maxLength: 32
      required:
      - code
      - email
  securitySchemes:
    tokenAuth:
      type: http
      scheme: bearer
