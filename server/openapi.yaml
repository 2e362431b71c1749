openapi: 3.0.3
info:
  title: Ausculta API
  version: 1.0.0
paths:
  /attempts/{id}:
    put:
      operationId: attempts_update
      description: Merges the record and returns the stored one. A deleted id gives
        410.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - attempts
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CaseAttemptRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CaseAttempt'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    delete:
      operationId: attempts_destroy
      description: Deletes the record permanently, even if it has not arrived yet.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - attempts
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /auth/login:
    post:
      operationId: auth_login_create
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/LoginRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AuthResult'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /auth/logout:
    post:
      operationId: auth_logout_create
      description: Revokes this device's token.
      tags:
      - auth
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /auth/magic-link:
    post:
      operationId: auth_magic_link_create
      description: Mails a code. The response is the same whether or not the account
        exists.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CodeRequest'
        required: true
      responses:
        '202':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /auth/reset:
    post:
      operationId: auth_reset_create
      description: Mails a code. The response is the same whether or not the account
        exists.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CodeRequest'
        required: true
      responses:
        '202':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /auth/reset/confirm:
    post:
      operationId: auth_reset_confirm_create
      description: Sets the password and revokes all earlier tokens.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ResetConfirmRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AuthResult'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /auth/signup:
    post:
      operationId: auth_signup_create
      description: Creates an account, signs it in, and mails a code that confirms
        the address.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SignUpRequest'
        required: true
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AuthResult'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /auth/verify:
    post:
      operationId: auth_verify_create
      description: |-
        Signs in with a code, and creates the account if there is none.

        An unconfirmed account loses its password and tokens, unless the request carries one of
        that account's bearer tokens.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/VerifyRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AuthResult'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /cases:
    get:
      operationId: cases_list
      description: A page of published items. A locked item has metadata only.
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          format: uuid
        description: '`next` of the previous page.'
      - in: query
        name: language
        schema:
          enum:
          - en
          - fr
          type: string
          default: en
          minLength: 1
      tags:
      - cases
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CasePage'
          description: ''
        '304':
          description: '`If-None-Match` holds the current ETag.'
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /cases/{case_id}/images/{id}:
    get:
      operationId: cases_images_retrieve
      description: An image of the case. Not found when the case is locked.
      parameters:
      - in: path
        name: case_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
        required: true
      - in: query
        name: version
        schema:
          type: integer
          minimum: 1
        description: A version on which the learner has an attempt.
      tags:
      - cases
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            image/png:
              schema:
                type: string
                format: binary
            image/jpeg:
              schema:
                type: string
                format: binary
          description: ''
        '304':
          description: '`If-None-Match` holds the current ETag.'
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /cases/{id}:
    get:
      operationId: cases_retrieve
      description: The whole case, or its metadata when it is locked.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: language
        schema:
          enum:
          - en
          - fr
          type: string
          default: en
          minLength: 1
      - in: query
        name: version
        schema:
          type: integer
          minimum: 1
        description: A version on which the learner has an attempt.
      tags:
      - cases
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CaseResult'
          description: ''
        '304':
          description: '`If-None-Match` holds the current ETag.'
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /changes:
    get:
      operationId: changes_retrieve
      description: Lists the records and deletions after the cursor. An expired cursor
        gives 409.
      parameters:
      - in: query
        name: cursor
        schema:
          oneOf:
          - type: string
            pattern: ^[0-9]{1,18}\.[0-9]{1,18}$
          - type: string
            maxLength: 0
      tags:
      - changes
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ChangePage'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /entitlements:
    get:
      operationId: entitlements_retrieve
      tags:
      - entitlements
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/EntitlementList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /entitlements/receipt:
    post:
      operationId: entitlements_receipt_create
      tags:
      - entitlements
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReceiptRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/EntitlementList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /flash-sessions/{id}:
    put:
      operationId: flash_sessions_update
      description: Merges the record and returns the stored one. A deleted id gives
        410.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - flash-sessions
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/FlashSessionRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FlashSession'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    delete:
      operationId: flash_sessions_destroy
      description: Deletes the record permanently, even if it has not arrived yet.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - flash-sessions
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /health:
    get:
      operationId: health_retrieve
      description: Succeeds when this process can query the database.
      tags:
      - health
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /history-topics:
    get:
      operationId: history_topics_list
      description: A page of published items. A locked item has metadata only.
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
          pattern: ^[-a-zA-Z0-9_]+$
        description: '`next` of the previous page.'
      - in: query
        name: language
        schema:
          enum:
          - en
          - fr
          type: string
          default: en
          minLength: 1
      tags:
      - history-topics
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/HistoryTopicPage'
          description: ''
        '304':
          description: '`If-None-Match` holds the current ETag.'
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /me:
    get:
      operationId: me_retrieve
      tags:
      - me
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    patch:
      operationId: me_partial_update
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedUserRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    delete:
      operationId: me_destroy
      description: Deletes the account with its records and entitlements.
      tags:
      - me
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /notes/{id}:
    put:
      operationId: notes_update
      description: Merges the note on the sheet with this id and returns the stored
        one.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - notes
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SheetNoteRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SheetNote'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /questions:
    get:
      operationId: questions_list
      description: A page of published items. A locked item has metadata only.
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          format: uuid
        description: '`next` of the previous page.'
      - in: query
        name: language
        schema:
          enum:
          - en
          - fr
          type: string
          default: en
          minLength: 1
      tags:
      - questions
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/QuestionPage'
          description: ''
        '304':
          description: '`If-None-Match` holds the current ETag.'
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /quiz-attempts/{id}:
    put:
      operationId: quiz_attempts_update
      description: Merges the record and returns the stored one. A deleted id gives
        410.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - quiz-attempts
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/QuizAttemptRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/QuizAttempt'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    delete:
      operationId: quiz_attempts_destroy
      description: Deletes the record permanently, even if it has not arrived yet.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - quiz-attempts
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /sheets:
    get:
      operationId: sheets_list
      description: A page of published items. A locked item has metadata only.
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          format: uuid
        description: '`next` of the previous page.'
      - in: query
        name: language
        schema:
          enum:
          - en
          - fr
          type: string
          default: en
          minLength: 1
      tags:
      - sheets
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SheetPage'
          description: ''
        '304':
          description: '`If-None-Match` holds the current ETag.'
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /vignettes:
    get:
      operationId: vignettes_list
      description: A page of published items. A locked item has metadata only.
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          format: uuid
        description: '`next` of the previous page.'
      - in: query
        name: language
        schema:
          enum:
          - en
          - fr
          type: string
          default: en
          minLength: 1
      tags:
      - vignettes
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/VignettePage'
          description: ''
        '304':
          description: '`If-None-Match` holds the current ETag.'
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
components:
  schemas:
    AgeGroup:
      enum:
      - infant
      - toddler
      - child
      - adult
      type: string
    AttemptAction:
      type: object
      properties:
        at:
          type: string
          format: date-time
        nodeId:
          type: string
          maxLength: 200
        optionIds:
          type: array
          items:
            type: string
            maxLength: 200
          maxItems: 200
        freeText:
          type: string
          nullable: true
          maxLength: 300
      required:
      - at
      - freeText
      - nodeId
      - optionIds
    AttemptActionRequest:
      type: object
      properties:
        at:
          type: string
          format: date-time
        nodeId:
          type: string
          minLength: 1
          maxLength: 200
        optionIds:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 200
          maxItems: 200
        freeText:
          type: string
          nullable: true
          maxLength: 300
      required:
      - at
      - nodeId
      - optionIds
    AttemptStatus:
      enum:
      - in_progress
      - completed
      - abandoned
      type: string
    AuthResult:
      type: object
      properties:
        token:
          type: string
        user:
          $ref: '#/components/schemas/User'
        passwordRemoved:
          type: boolean
          description: True when /auth/verify removed the password of an unconfirmed
            address.
      required:
      - passwordRemoved
      - token
      - user
    CaseAttempt:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        updatedAt:
          type: string
          format: date-time
        caseId:
          type: string
          format: uuid
        caseVersion:
          type: integer
          maximum: 2147483647
          minimum: 1
        language:
          allOf:
          - $ref: '#/components/schemas/Language'
          default: en
        status:
          $ref: '#/components/schemas/AttemptStatus'
        currentNodeId:
          type: string
          maxLength: 200
        actions:
          type: array
          items:
            $ref: '#/components/schemas/AttemptAction'
          maxItems: 500
        differentials:
          type: array
          items:
            type: string
            maxLength: 200
          maxItems: 5
        finalDiagnosisId:
          type: string
          nullable: true
          maxLength: 200
        hypotheses:
          type: array
          items:
            $ref: '#/components/schemas/Hypothesis'
          maxItems: 10
        confidence:
          allOf:
          - $ref: '#/components/schemas/Confidence'
          nullable: true
        scoreByStep:
          $ref: '#/components/schemas/ScoreByStep'
        totalScore:
          type: integer
          maximum: 100
          minimum: 0
          nullable: true
        startedAt:
          type: string
          format: date-time
        completedAt:
          type: string
          format: date-time
          nullable: true
      required:
      - actions
      - caseId
      - caseVersion
      - completedAt
      - confidence
      - currentNodeId
      - differentials
      - finalDiagnosisId
      - hypotheses
      - id
      - language
      - scoreByStep
      - startedAt
      - status
      - totalScore
      - updatedAt
    CaseAttemptRequest:
      type: object
      properties:
        updatedAt:
          type: string
          format: date-time
        caseId:
          type: string
          format: uuid
        caseVersion:
          type: integer
          maximum: 2147483647
          minimum: 1
        language:
          allOf:
          - $ref: '#/components/schemas/Language'
          default: en
        status:
          $ref: '#/components/schemas/AttemptStatus'
        currentNodeId:
          type: string
          maxLength: 200
        actions:
          type: array
          items:
            $ref: '#/components/schemas/AttemptActionRequest'
          maxItems: 500
        differentials:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 200
          maxItems: 5
        finalDiagnosisId:
          type: string
          nullable: true
          minLength: 1
          maxLength: 200
        hypotheses:
          type: array
          items:
            $ref: '#/components/schemas/HypothesisRequest'
          maxItems: 10
        confidence:
          allOf:
          - $ref: '#/components/schemas/Confidence'
          nullable: true
        scoreByStep:
          $ref: '#/components/schemas/ScoreByStepRequest'
        totalScore:
          type: integer
          maximum: 100
          minimum: 0
          nullable: true
        startedAt:
          type: string
          format: date-time
        completedAt:
          type: string
          format: date-time
          nullable: true
      required:
      - actions
      - caseId
      - caseVersion
      - currentNodeId
      - startedAt
      - status
      - updatedAt
    CaseDetail:
      type: object
      properties:
        id:
          type: string
          format: uuid
        specialty:
          $ref: '#/components/schemas/Specialty'
        premium:
          type: boolean
        locked:
          $ref: '#/components/schemas/Unlocked'
        title:
          type: string
        summary:
          type: string
        patientSummary:
          type: string
        difficulty:
          type: integer
        version:
          type: integer
        sourceCitation:
          type: string
        reviewedAt:
          type: string
          format: date
          nullable: true
        language:
          allOf:
          - $ref: '#/components/schemas/Language'
          description: Differs from the requested language when that is incomplete.
        setting:
          type: string
        ageGroup:
          $ref: '#/components/schemas/AgeGroup'
        vitalSigns:
          allOf:
          - $ref: '#/components/schemas/VitalSigns'
          nullable: true
        costBudget:
          type: integer
        expertSummary:
          type: string
        startNodeId:
          type: string
        nodes:
          type: array
          items:
            $ref: '#/components/schemas/CaseNode'
        diagnoses:
          type: array
          items:
            $ref: '#/components/schemas/DiagnosisOption'
        relatedSheetIds:
          type: array
          items:
            type: string
            format: uuid
        similarCaseIds:
          type: array
          items:
            type: string
            format: uuid
      required:
      - ageGroup
      - costBudget
      - diagnoses
      - difficulty
      - expertSummary
      - id
      - language
      - locked
      - nodes
      - patientSummary
      - premium
      - relatedSheetIds
      - reviewedAt
      - setting
      - similarCaseIds
      - sourceCitation
      - specialty
      - startNodeId
      - summary
      - title
      - version
      - vitalSigns
    CaseImage:
      type: object
      properties:
        id:
          type: string
          description: Changes with the image's bytes.
        altText:
          type: string
        width:
          type: integer
        height:
          type: integer
      required:
      - altText
      - height
      - id
      - width
    CaseNode:
      type: object
      properties:
        id:
          type: string
          description: Equal to `step`, except on an event.
        step:
          $ref: '#/components/schemas/CaseStep'
        prompt:
          type: string
        title:
          type: string
        timeLabel:
          type: string
        vitalSigns:
          allOf:
          - $ref: '#/components/schemas/VitalSigns'
          nullable: true
        options:
          type: array
          items:
            $ref: '#/components/schemas/CaseOption'
      required:
      - id
      - options
      - prompt
      - step
      - timeLabel
      - title
      - vitalSigns
    CaseOption:
      type: object
      properties:
        id:
          type: string
        label:
          type: string
        keywords:
          type: array
          items:
            type: string
        topicId:
          type: string
          nullable: true
        reply:
          type: string
          description: 'In a result: one finding a line, abnormal values between **
            and **.'
        isKey:
          type: boolean
        isUseful:
          type: boolean
          description: 'On a disposition: accepted. On an event''s option: the best
            choice.'
        isHarmful:
          type: boolean
        costWeight:
          type: integer
        explanation:
          type: string
        points:
          type: integer
        priority:
          type: integer
        nextNodeId:
          type: string
          nullable: true
        disposition:
          allOf:
          - $ref: '#/components/schemas/Disposition'
          nullable: true
        image:
          allOf:
          - $ref: '#/components/schemas/CaseImage'
          nullable: true
      required:
      - costWeight
      - disposition
      - explanation
      - id
      - image
      - isHarmful
      - isKey
      - isUseful
      - keywords
      - label
      - nextNodeId
      - points
      - priority
      - reply
      - topicId
    CasePage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/CaseSummary'
        next:
          type: string
          nullable: true
          description: The next page's cursor.
      required:
      - next
      - results
    CaseResult:
      oneOf:
      - $ref: '#/components/schemas/CaseDetail'
      - $ref: '#/components/schemas/LockedCase'
    CaseStep:
      enum:
      - history
      - exam
      - investigation
      - diagnosis
      - management
      - event
      type: string
    CaseSummary:
      type: object
      properties:
        id:
          type: string
          format: uuid
        specialty:
          $ref: '#/components/schemas/Specialty'
        premium:
          type: boolean
        locked:
          type: boolean
        title:
          type: string
        summary:
          type: string
        patientSummary:
          type: string
        difficulty:
          type: integer
        version:
          type: integer
      required:
      - difficulty
      - id
      - locked
      - patientSummary
      - premium
      - specialty
      - summary
      - title
      - version
    ChangePage:
      type: object
      properties:
        attempts:
          type: array
          items:
            $ref: '#/components/schemas/CaseAttempt'
        flashSessions:
          type: array
          items:
            $ref: '#/components/schemas/FlashSession'
        quizAttempts:
          type: array
          items:
            $ref: '#/components/schemas/QuizAttempt'
        notes:
          type: array
          items:
            $ref: '#/components/schemas/SheetNote'
        deletions:
          type: array
          items:
            $ref: '#/components/schemas/Deletion'
        cursor:
          type: string
        hasMore:
          type: boolean
      required:
      - attempts
      - cursor
      - deletions
      - flashSessions
      - hasMore
      - notes
      - quizAttempts
    CodeRequest:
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
    Confidence:
      enum:
      - unsure
      - fairly_sure
      - certain
      type: string
    Deletion:
      type: object
      properties:
        kind:
          $ref: '#/components/schemas/RecordKind'
        id:
          type: string
          format: uuid
      required:
      - id
      - kind
    DiagnosisOption:
      type: object
      properties:
        id:
          type: string
        label:
          type: string
        synonyms:
          type: array
          items:
            type: string
        isCorrect:
          type: boolean
        plausibility:
          $ref: '#/components/schemas/Plausibility'
        mustNotMiss:
          type: boolean
        rationale:
          type: string
        evidence:
          type: array
          items:
            $ref: '#/components/schemas/Evidence'
      required:
      - evidence
      - id
      - isCorrect
      - label
      - mustNotMiss
      - plausibility
      - rationale
      - synonyms
    Disposition:
      enum:
      - home
      - ward
      - icu
      - referral
      - operating_room
      type: string
    Entitlement:
      type: object
      properties:
        productId:
          type: string
          maxLength: 200
        status:
          $ref: '#/components/schemas/EntitlementStatus'
        expiresAt:
          type: string
          format: date-time
          nullable: true
        source:
          $ref: '#/components/schemas/EntitlementSource'
        store:
          $ref: '#/components/schemas/Store'
        updatedAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - expiresAt
      - productId
      - source
      - status
      - store
      - updatedAt
    EntitlementList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Entitlement'
      required:
      - results
    EntitlementSource:
      enum:
      - store
      type: string
    EntitlementStatus:
      enum:
      - active
      - expired
      - revoked
      type: string
    ErrorBody:
      type: object
      properties:
        code:
          type: string
        message:
          type: string
        fields:
          type: object
          additionalProperties:
            type: array
            items:
              type: string
      required:
      - code
      - message
    Evidence:
      type: object
      properties:
        optionId:
          type: string
        direction:
          $ref: '#/components/schemas/EvidenceDirection'
        text:
          type: string
      required:
      - direction
      - optionId
      - text
    EvidenceDirection:
      enum:
      - for
      - against
      type: string
    FlashAnswer:
      type: object
      properties:
        vignetteId:
          type: string
          format: uuid
        chosenIndex:
          type: integer
          maximum: 3
          minimum: 0
          nullable: true
        correct:
          type: boolean
        ms:
          type: integer
          maximum: 60000
          minimum: 0
        specialty:
          $ref: '#/components/schemas/Specialty'
        answeredAt:
          type: string
          format: date-time
        itemUpdatedAt:
          type: string
          format: date-time
      required:
      - answeredAt
      - chosenIndex
      - correct
      - itemUpdatedAt
      - ms
      - specialty
      - vignetteId
    FlashAnswerRequest:
      type: object
      properties:
        vignetteId:
          type: string
          format: uuid
        chosenIndex:
          type: integer
          maximum: 3
          minimum: 0
          nullable: true
        correct:
          type: boolean
        ms:
          type: integer
          maximum: 60000
          minimum: 0
        specialty:
          $ref: '#/components/schemas/Specialty'
        answeredAt:
          type: string
          format: date-time
        itemUpdatedAt:
          type: string
          format: date-time
      required:
      - correct
      - ms
      - vignetteId
    FlashSession:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        updatedAt:
          type: string
          format: date-time
        startedAt:
          type: string
          format: date-time
        finishedAt:
          type: string
          format: date-time
          nullable: true
        vignetteIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 10
        answers:
          type: array
          items:
            $ref: '#/components/schemas/FlashAnswer'
          maxItems: 10
      required:
      - answers
      - finishedAt
      - id
      - startedAt
      - updatedAt
      - vignetteIds
    FlashSessionRequest:
      type: object
      properties:
        updatedAt:
          type: string
          format: date-time
        startedAt:
          type: string
          format: date-time
        finishedAt:
          type: string
          format: date-time
          nullable: true
        vignetteIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 10
        answers:
          type: array
          items:
            $ref: '#/components/schemas/FlashAnswerRequest'
          maxItems: 10
      required:
      - answers
    Health:
      type: object
      properties:
        status:
          type: string
      required:
      - status
    HistoryTopic:
      type: object
      properties:
        id:
          type: string
        label:
          type: string
        keywords:
          type: array
          items:
            type: string
      required:
      - id
      - keywords
      - label
    HistoryTopicPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/HistoryTopic'
        next:
          type: string
          nullable: true
          description: The next page's cursor.
      required:
      - next
      - results
    Hypothesis:
      type: object
      properties:
        step:
          $ref: '#/components/schemas/HypothesisStep'
        diagnosisId:
          type: string
          maxLength: 200
      required:
      - diagnosisId
      - step
    HypothesisRequest:
      type: object
      properties:
        step:
          $ref: '#/components/schemas/HypothesisStep'
        diagnosisId:
          type: string
          minLength: 1
          maxLength: 200
      required:
      - diagnosisId
      - step
    HypothesisStep:
      enum:
      - history
      - exam
      type: string
    Language:
      enum:
      - en
      - fr
      type: string
    Level:
      enum:
      - student
      - extern
      - intern
      - doctor
      - other
      type: string
    Locked:
      type: boolean
      enum:
      - true
    LockedCase:
      type: object
      properties:
        id:
          type: string
          format: uuid
        specialty:
          $ref: '#/components/schemas/Specialty'
        premium:
          type: boolean
        locked:
          $ref: '#/components/schemas/Locked'
        title:
          type: string
        summary:
          type: string
        patientSummary:
          type: string
        difficulty:
          type: integer
        version:
          type: integer
      required:
      - difficulty
      - id
      - locked
      - patientSummary
      - premium
      - specialty
      - summary
      - title
      - version
    LockedQuestion:
      type: object
      properties:
        id:
          type: string
          format: uuid
        specialty:
          $ref: '#/components/schemas/Specialty'
        premium:
          type: boolean
        locked:
          $ref: '#/components/schemas/Locked'
        updatedAt:
          type: string
          format: date-time
      required:
      - id
      - locked
      - premium
      - specialty
      - updatedAt
    LockedSheet:
      type: object
      properties:
        id:
          type: string
          format: uuid
        specialty:
          $ref: '#/components/schemas/Specialty'
        premium:
          type: boolean
        locked:
          $ref: '#/components/schemas/Locked'
        updatedAt:
          type: string
          format: date-time
        title:
          type: string
      required:
      - id
      - locked
      - premium
      - specialty
      - title
      - updatedAt
    LockedVignette:
      type: object
      properties:
        id:
          type: string
          format: uuid
        specialty:
          $ref: '#/components/schemas/Specialty'
        premium:
          type: boolean
        locked:
          $ref: '#/components/schemas/Locked'
        updatedAt:
          type: string
          format: date-time
      required:
      - id
      - locked
      - premium
      - specialty
      - updatedAt
    LoginRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        password:
          type: string
          minLength: 1
          maxLength: 128
      required:
      - email
      - password
    PatchedUserRequest:
      type: object
      properties:
        displayName:
          type: string
          nullable: true
          maxLength: 80
        level:
          $ref: '#/components/schemas/Level'
        language:
          $ref: '#/components/schemas/Language'
        diagnosticsOptIn:
          type: boolean
    Plausibility:
      enum:
      - high
      - medium
      - low
      type: string
    Question:
      type: object
      properties:
        id:
          type: string
          format: uuid
        specialty:
          $ref: '#/components/schemas/Specialty'
        premium:
          type: boolean
        sourceCitation:
          type: string
        reviewedAt:
          type: string
          format: date
          nullable: true
        locked:
          $ref: '#/components/schemas/Unlocked'
        updatedAt:
          type: string
          format: date-time
        explanation:
          type: string
        relatedSheetId:
          type: string
          format: uuid
          nullable: true
        stem:
          type: string
        options:
          type: array
          items:
            type: string
        correctIndexes:
          type: array
          items:
            type: integer
        multi:
          type: boolean
      required:
      - correctIndexes
      - explanation
      - id
      - locked
      - multi
      - options
      - premium
      - relatedSheetId
      - reviewedAt
      - sourceCitation
      - specialty
      - stem
      - updatedAt
    QuestionPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/QuestionResult'
        next:
          type: string
          nullable: true
          description: The next page's cursor.
      required:
      - next
      - results
    QuestionResult:
      oneOf:
      - $ref: '#/components/schemas/Question'
      - $ref: '#/components/schemas/LockedQuestion'
    QuizAttempt:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        updatedAt:
          type: string
          format: date-time
        startedAt:
          type: string
          format: date-time
        finishedAt:
          type: string
          format: date-time
          nullable: true
        questionIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 40
        answers:
          type: array
          items:
            type: array
            items:
              type: integer
              maximum: 5
              minimum: 0
            maxItems: 6
          maxItems: 40
        results:
          type: array
          items:
            $ref: '#/components/schemas/QuizResult'
          maxItems: 40
        correctCount:
          type: integer
          maximum: 40
          minimum: 0
      required:
      - answers
      - correctCount
      - finishedAt
      - id
      - questionIds
      - results
      - startedAt
      - updatedAt
    QuizAttemptRequest:
      type: object
      properties:
        updatedAt:
          type: string
          format: date-time
        startedAt:
          type: string
          format: date-time
        finishedAt:
          type: string
          format: date-time
          nullable: true
        questionIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 40
        answers:
          type: array
          items:
            type: array
            items:
              type: integer
              maximum: 5
              minimum: 0
            maxItems: 6
          maxItems: 40
        results:
          type: array
          items:
            $ref: '#/components/schemas/QuizResultRequest'
          maxItems: 40
        correctCount:
          type: integer
          maximum: 40
          minimum: 0
      required:
      - answers
      - correctCount
      - questionIds
    QuizResult:
      type: object
      properties:
        questionId:
          type: string
          format: uuid
        correct:
          type: boolean
        specialty:
          $ref: '#/components/schemas/Specialty'
        answeredAt:
          type: string
          format: date-time
        itemUpdatedAt:
          type: string
          format: date-time
      required:
      - answeredAt
      - correct
      - itemUpdatedAt
      - questionId
      - specialty
    QuizResultRequest:
      type: object
      properties:
        questionId:
          type: string
          format: uuid
        correct:
          type: boolean
        specialty:
          $ref: '#/components/schemas/Specialty'
        answeredAt:
          type: string
          format: date-time
        itemUpdatedAt:
          type: string
          format: date-time
      required:
      - answeredAt
      - correct
      - itemUpdatedAt
      - questionId
      - specialty
    ReceiptRequest:
      type: object
      properties:
        store:
          $ref: '#/components/schemas/Store'
        receipt:
          type: string
          minLength: 1
          maxLength: 20000
      required:
      - receipt
      - store
    RecordKind:
      enum:
      - attempts
      - flashSessions
      - quizAttempts
      - notes
      type: string
    ResetConfirmRequest:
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
          maxLength: 64
        password:
          type: string
          minLength: 1
          maxLength: 128
      required:
      - code
      - email
      - password
    ScoreByStep:
      type: object
      properties:
        history:
          type: integer
          maximum: 30
          minimum: -1000
        exam:
          type: integer
          maximum: 30
          minimum: -1000
        investigation:
          type: integer
          maximum: 30
          minimum: -1000
        diagnosis:
          type: integer
          maximum: 30
          minimum: -1000
        management:
          type: integer
          maximum: 30
          minimum: -1000
        event:
          type: integer
          maximum: 30
          minimum: -1000
    ScoreByStepRequest:
      type: object
      properties:
        history:
          type: integer
          maximum: 30
          minimum: -1000
        exam:
          type: integer
          maximum: 30
          minimum: -1000
        investigation:
          type: integer
          maximum: 30
          minimum: -1000
        diagnosis:
          type: integer
          maximum: 30
          minimum: -1000
        management:
          type: integer
          maximum: 30
          minimum: -1000
        event:
          type: integer
          maximum: 30
          minimum: -1000
    Sheet:
      type: object
      properties:
        id:
          type: string
          format: uuid
        specialty:
          $ref: '#/components/schemas/Specialty'
        premium:
          type: boolean
        sourceCitation:
          type: string
        reviewedAt:
          type: string
          format: date
          nullable: true
        locked:
          $ref: '#/components/schemas/Unlocked'
        updatedAt:
          type: string
          format: date-time
        title:
          type: string
        pathophysiology:
          type: string
        keyPoints:
          type: string
        redFlags:
          type: string
        courseOfAction:
          type: string
      required:
      - courseOfAction
      - id
      - keyPoints
      - locked
      - pathophysiology
      - premium
      - redFlags
      - reviewedAt
      - sourceCitation
      - specialty
      - title
      - updatedAt
    SheetNote:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        updatedAt:
          type: string
          format: date-time
        bookmarked:
          type: boolean
        note:
          type: string
          maxLength: 2000
        conflictingNote:
          type: string
          readOnly: true
          nullable: true
      required:
      - bookmarked
      - conflictingNote
      - id
      - note
      - updatedAt
    SheetNoteRequest:
      type: object
      properties:
        updatedAt:
          type: string
          format: date-time
        bookmarked:
          type: boolean
        note:
          type: string
          maxLength: 2000
        baseNote:
          type: string
          writeOnly: true
          description: The text that the phone last had from the server.
          maxLength: 2000
        dismissedNote:
          type: string
          writeOnly: true
          nullable: true
          description: Clears conflictingNote if it still equals this text.
          maxLength: 20000
      required:
      - bookmarked
      - note
      - updatedAt
    SheetPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/SheetResult'
        next:
          type: string
          nullable: true
          description: The next page's cursor.
      required:
      - next
      - results
    SheetResult:
      oneOf:
      - $ref: '#/components/schemas/Sheet'
      - $ref: '#/components/schemas/LockedSheet'
    SignUpRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        language:
          $ref: '#/components/schemas/Language'
        password:
          type: string
          minLength: 1
          maxLength: 128
        level:
          $ref: '#/components/schemas/Level'
        displayName:
          type: string
          nullable: true
          maxLength: 80
      required:
      - email
      - password
    Specialty:
      enum:
      - cardiology
      - respiratory
      - digestive
      - neurology
      - infectious_diseases
      - renal_endocrine
      - obstetrics_gynaecology
      - paediatrics
      type: string
    Store:
      enum:
      - apple
      - google
      type: string
    Unlocked:
      type: boolean
      enum:
      - false
    User:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        email:
          type: string
          format: email
          readOnly: true
        displayName:
          type: string
          nullable: true
          maxLength: 80
        level:
          $ref: '#/components/schemas/Level'
        language:
          $ref: '#/components/schemas/Language'
        diagnosticsOptIn:
          type: boolean
        emailConfirmed:
          type: boolean
          readOnly: true
        hasPassword:
          type: boolean
          readOnly: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - createdAt
      - diagnosticsOptIn
      - displayName
      - email
      - emailConfirmed
      - hasPassword
      - id
      - language
      - level
    VerifyRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        language:
          $ref: '#/components/schemas/Language'
        code:
          type: string
          minLength: 1
          maxLength: 64
      required:
      - code
      - email
    Vignette:
      type: object
      properties:
        id:
          type: string
          format: uuid
        specialty:
          $ref: '#/components/schemas/Specialty'
        premium:
          type: boolean
        sourceCitation:
          type: string
        reviewedAt:
          type: string
          format: date
          nullable: true
        locked:
          $ref: '#/components/schemas/Unlocked'
        updatedAt:
          type: string
          format: date-time
        explanation:
          type: string
        relatedSheetId:
          type: string
          format: uuid
          nullable: true
        text:
          type: string
        choices:
          type: array
          items:
            type: string
        correctIndex:
          type: integer
        mustNotMiss:
          type: boolean
      required:
      - choices
      - correctIndex
      - explanation
      - id
      - locked
      - mustNotMiss
      - premium
      - relatedSheetId
      - reviewedAt
      - sourceCitation
      - specialty
      - text
      - updatedAt
    VignettePage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/VignetteResult'
        next:
          type: string
          nullable: true
          description: The next page's cursor.
      required:
      - next
      - results
    VignetteResult:
      oneOf:
      - $ref: '#/components/schemas/Vignette'
      - $ref: '#/components/schemas/LockedVignette'
    VitalSigns:
      type: object
      properties:
        heartRate:
          type: integer
        systolicPressure:
          type: integer
        diastolicPressure:
          type: integer
        respiratoryRate:
          type: integer
        oxygenSaturation:
          type: integer
        temperature:
          type: number
          format: double
      required:
      - diastolicPressure
      - heartRate
      - oxygenSaturation
      - respiratoryRate
      - systolicPressure
      - temperature
  securitySchemes:
    tokenAuth:
      type: http
      scheme: bearer
